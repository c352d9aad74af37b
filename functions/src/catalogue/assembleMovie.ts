import type { Movie, Scores } from '../../../contract/movie';
import type { CriticsPage } from '../sources/rottenTomatoes';
import type { MovieDetails } from '../sources/tmdb/detailsReply';
import type { MovieBasics } from '../sources/trakt/catalogue';
import type { MovieScores } from '../sources/trakt/scoresReply';

interface MovieParts extends Pick<Movie, 'id' | 'tmdbId' | 'title'> {
  basics?: MovieBasics;
  scores?: MovieScores;
  details?: MovieDetails | null;
  criticsPage?: CriticsPage | null;
}

const NO_SCORES: Scores = {
  tracking: null,
  tmdb: null,
  criticsAgg: null,
  audienceAgg: null,
  imdb: null,
  metascore: null,
};

/** TMDB's facts come first, being in the user's language. Trakt's fill the gaps. */
export function assembleMovie(
  { id, tmdbId, title, basics, scores, details, criticsPage }: MovieParts,
  country: string,
): Movie {
  const summary = basics?.summary;
  const localOpening = details?.releases.countries[country]?.find(
    release => release.kind === 'cinema',
  );
  return {
    id,
    tmdbId,
    title,
    imdbId: basics?.imdbId ?? null,
    year: summary?.year ?? null,
    releaseDate:
      localOpening?.day ??
      summary?.releaseDate ??
      details?.releases.general ??
      null,
    runtimeMin: details?.runtimeMin ?? basics?.runtimeMin ?? null,
    genres: details?.genres ?? [],
    synopsis: details?.synopsis ?? basics?.synopsis ?? null,
    directors: details?.directors ?? [],
    cast: details?.cast ?? [],
    posterUrl: details?.posterUrl ?? summary?.posterUrl ?? null,
    backdropUrl: details?.backdropUrl ?? basics?.backdropUrl ?? null,
    score: summary?.score ?? scores?.scores.tmdb?.value ?? null,
    scores: scores?.scores ?? NO_SCORES,
    consensus: criticsPage?.consensus ?? null,
    criticsPageUrl: scores?.criticsPageUrl ?? null,
  };
}
