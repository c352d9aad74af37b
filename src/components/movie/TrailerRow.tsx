import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, TouchableOpacity, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { Movie } from '../../../contract/movie';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useLocale } from '../../hooks/settings/useLocale';
import { ON_ARTWORK, radius, spacing } from '../../theme';
import { Artwork } from '../ui/domain/Artwork';
import { Heading } from '../ui/layout/Heading';

export function TrailerRow({ movie }: { movie: Movie }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language, country } = useLocale();
  const query = useCatalogue('trailers', {
    movieId: movie.id,
    language,
    country,
  });
  const trailers = query.data?.data ?? [];

  if (trailers.length === 0) {
    return null;
  }
  return (
    <>
      <Heading title={t('trailer.title')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {trailers.map(trailer => (
          <TouchableOpacity
            key={trailer.videoKey}
            accessibilityRole="button"
            aria-label={t('trailer.play', { name: trailer.name })}
            activeOpacity={0.7}
            onPress={() => navigation.navigate('Trailer', { trailer })}
            style={styles.card}
          >
            {/* Our own backdrop, so YouTube hears nothing until the user plays. */}
            <Artwork shape="backdrop" url={movie.backdropUrl}>
              <View style={styles.play}>
                <Icon source="play" size={28} color={ON_ARTWORK.text} />
              </View>
            </Artwork>
            <Text variant="labelLarge" numberOfLines={2}>
              {trailer.name}
            </Text>
          </TouchableOpacity>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { gap: spacing.sm, width: 208 },
  play: {
    padding: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: ON_ARTWORK.scrim,
  },
});
