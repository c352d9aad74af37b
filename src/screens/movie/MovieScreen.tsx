import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WatchingBanner } from '../../components/checkIn/WatchingBanner';
import { CastCarousel } from '../../components/movie/CastCarousel';
import { CriticsSection } from '../../components/movie/CriticsSection';
import { MovieActions } from '../../components/movie/MovieActions';
import { MovieHero } from '../../components/movie/MovieHero';
import { MovieStory } from '../../components/movie/MovieStory';
import {
  ScoreStrip,
  ScoreStripPlaceholder,
} from '../../components/movie/ScoreStrip';
import { TrailerRow } from '../../components/movie/TrailerRow';
import { FailedChangesBanner } from '../../components/sync/FailedChangesBanner';
import { FailureMessage } from '../../components/ui/domain/FailureMessage';
import { ArtworkPage } from '../../components/ui/layout/ArtworkPage';
import { Screen } from '../../components/ui/layout/Screen';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useLocale } from '../../hooks/settings/useLocale';
import type { ScreenProps } from '../../navigation/routes';

export function MovieScreen({ route }: ScreenProps<'Movie'>): ReactElement {
  const { language, country } = useLocale();
  const query = useCatalogue('getMovie', {
    movieId: route.params.movie.id,
    language,
    country,
  });
  const details = query.data?.data;
  // The summary is enough to rate a film, even offline and never opened before.
  const movie = details ?? route.params.movie;

  return (
    <Screen isStale={query.data?.stale}>
      <WatchingBanner />
      <ArtworkPage title={movie.title}>
        <MovieHero movie={movie} />
        {details && <ScoreStrip scores={details.scores} />}
        {query.isPending && <ScoreStripPlaceholder />}
        <MovieActions movie={movie} />
        {query.error && (
          <FailureMessage error={query.error} onRetry={query.refetch} />
        )}
        {details && (
          <View>
            <MovieStory movie={details} />
            <CastCarousel cast={details.cast} />
            <TrailerRow movie={details} />
            <CriticsSection movie={details} />
          </View>
        )}
      </ArtworkPage>
      <FailedChangesBanner />
    </Screen>
  );
}
