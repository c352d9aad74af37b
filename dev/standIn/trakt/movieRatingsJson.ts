import type { Film, VotedScore } from '../catalogue/film';
import { rottenTomatoesPage } from '../catalogue/links';
import { FRESH_THRESHOLD } from '../catalogue/samplePress';

const MARKS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export function communityRatingsJson(film: Film): object {
  const score = film.scores.trakt ?? { rating: 0, votes: 0 };
  return { ...score, distribution: distribution(score) };
}

export function allRatingsJson(film: Film): object {
  const { tmdb, imdb, metascore, critics, audience } = film.scores;
  const imdbPage = film.imdbId && `https://www.imdb.com/title/${film.imdbId}`;
  return {
    trakt: communityRatingsJson(film),
    tmdb: votedJson(tmdb, `https://www.themoviedb.org/movie/${film.tmdbId}`),
    imdb: votedJson(imdb, imdbPage),
    metascore: {
      rating: metascore,
      link: imdbPage && `${imdbPage}/criticreviews`,
    },
    rotten_tomatoes: {
      rating: critics,
      state: verdict(critics, 'fresh', 'rotten'),
      user_rating: audience,
      user_state: verdict(audience, 'upright', 'spilled'),
      link:
        critics === null && audience === null ? null : rottenTomatoesPage(film),
    },
    mal: votedJson(null, null),
    letterboxd: null,
  };
}

function votedJson(score: VotedScore | null, link: string | null): object {
  return { rating: score?.rating ?? null, votes: score?.votes ?? 0, link };
}

function verdict(
  score: number | null,
  favourable: string,
  unfavourable: string,
): string | null {
  if (score === null) {
    return null;
  }
  return score >= FRESH_THRESHOLD ? favourable : unfavourable;
}

/** Spreads the votes over the ten marks, peaking at the average. */
function distribution({ rating, votes }: VotedScore): Record<string, number> {
  const weight = (mark: number): number => Math.exp(-Math.abs(mark - rating));
  const totalWeight = MARKS.reduce((sum, mark) => sum + weight(mark), 0);
  return Object.fromEntries(
    MARKS.map(mark => [mark, Math.round((votes * weight(mark)) / totalWeight)]),
  );
}
