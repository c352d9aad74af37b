import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ReviewCard } from '../../components/movie/ReviewCard';
import { FailureMessage } from '../../components/ui/domain/FailureMessage';
import { MovieLabel } from '../../components/ui/domain/MovieLabel';
import { Screen } from '../../components/ui/layout/Screen';
import { Spinner } from '../../components/ui/primitives/Spinner';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

export function ReviewsScreen({ route }: ScreenProps<'Reviews'>): ReactElement {
  const { t } = useTranslation();
  const { movie } = route.params;
  const query = useCatalogue('reviews', { movieId: movie.id });

  return (
    <Screen title={t('reviews.title')} isStale={query.data?.stale}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.movie}>
          <MovieLabel movie={movie} />
        </View>
        {query.isPending && <Spinner />}
        {query.error && (
          <FailureMessage error={query.error} onRetry={query.refetch} />
        )}
        {query.data?.data.map((review, index) => (
          <ReviewCard key={index} review={review} />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.lg },
  movie: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
});
