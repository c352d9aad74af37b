import type { Scores, VotedScore } from './film';

/** The scores that the data files give; the rest are made up from these. */
export type HeadlineScores = { imdb: number } & Pick<
  Scores,
  'metascore' | 'critics' | 'audience'
>;

export const NO_SCORES: Scores = {
  trakt: null,
  tmdb: null,
  imdb: null,
  metascore: null,
  critics: null,
  audience: null,
};

export function completeScores(
  headline: HeadlineScores,
  imdbVotes: number,
): Scores {
  return {
    ...headline,
    imdb: votedScore(headline.imdb, imdbVotes),
    trakt: votedScore(headline.imdb - 0.137, imdbVotes / 31),
    tmdb: votedScore(headline.imdb - 0.318, imdbVotes / 67),
  };
}

export function sampleScores(seed: number): Scores {
  const quality = 52 + ((seed * 13) % 33);
  return completeScores(
    {
      imdb: quality / 10,
      metascore: quality - 6 + (seed % 11),
      critics: quality * 2 - 71,
      audience: quality + (seed % 13),
    },
    2_000 + ((seed * 7919) % 60_000),
  );
}

function votedScore(rating: number, votes: number): VotedScore {
  return { rating: Number(rating.toFixed(3)), votes: Math.round(votes) };
}
