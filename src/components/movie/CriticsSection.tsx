import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Movie } from '../../../contract/movie';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { type Colors, spacing, useStyles } from '../../theme';
import { Heading } from '../ui/layout/Heading';
import { Caption } from '../ui/primitives/Caption';
import { Row } from '../ui/primitives/Row';
import { ReviewCard } from './ReviewCard';

const TOP_REVIEWS = 3;

export function CriticsSection({
  movie,
}: {
  movie: Movie;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(stylesFor);
  const query = useCatalogue('reviews', { movieId: movie.id });
  const reviews = query.data?.data ?? [];
  const { consensus, criticsPageUrl: url } = movie;

  if (reviews.length === 0 && !consensus && !url) {
    return null;
  }
  const allReviews = {
    label: t('reviews.all'),
    onPress: () => navigation.navigate('Reviews', { movie }),
  };
  return (
    <View style={styles.section}>
      <Heading
        title={t('reviews.title')}
        action={reviews.length > 0 ? allReviews : undefined}
      />
      {consensus && (
        <View style={styles.consensus}>
          <Caption variant="labelMedium">{t('reviews.consensus')}</Caption>
          <Text variant="bodyLarge">{consensus}</Text>
        </View>
      )}
      {reviews.slice(0, TOP_REVIEWS).map((review, index) => (
        <ReviewCard key={index} review={review} />
      ))}
      {reviews.length === 0 && !query.isPending && url && (
        <Row
          icon="open-in-app"
          title={t('reviews.openRottenTomatoes')}
          onPress={() =>
            navigation.navigate('Browser', { url, title: 'Rotten Tomatoes' })
          }
        />
      )}
    </View>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    section: { gap: spacing.sm },
    consensus: {
      gap: spacing.xs,
      marginHorizontal: spacing.lg,
      marginBottom: spacing.sm,
      paddingLeft: spacing.md,
      borderLeftWidth: 3,
      borderLeftColor: colors.primary,
    },
  });
