import { buildFilm } from './buildFilm';
import { CLASSICS } from './data/classics';
import { EIGHTIES_AND_NINETIES } from './data/eightiesAndNineties';
import { HEADLINERS } from './data/headliners';
import { RECENT } from './data/recent';
import { TWO_THOUSANDS } from './data/twoThousands';
import type { CastMember, Film } from './film';
import { FIRST_TRAKT_ID } from './ids';
import { samplePress } from './samplePress';
import { sampleReleases } from './sampleReleases';
import { completeScores } from './sampleScores';
import { sampleTrailers } from './sampleTrailers';

const ENTRIES = [
  ...HEADLINERS,
  ...interleave([RECENT, EIGHTIES_AND_NINETIES, CLASSICS, TWO_THOUSANDS]),
];

/** Real films, most popular first. */
export function buildWellKnownFilms(): Film[] {
  return ENTRIES.map((entry, index) => {
    const traktId = FIRST_TRAKT_ID.wellKnown + index;
    const imdbVotes = 90_000 + ((entry.tmdbId * 7919) % 1_900_000);
    const scores = completeScores(entry.scores, imdbVotes);
    return buildFilm({
      ...entry,
      ...samplePress({ ...entry, traktId, scores }),
      traktId,
      scores,
      cast: parseBilling(entry.cast),
      releases: sampleReleases(entry.released, traktId),
      trailers: sampleTrailers(traktId),
      popularity: ENTRIES.length - index,
    });
  });
}

function parseBilling(billing: string): CastMember[] {
  return billing.split('; ').map(credit => {
    const [name = '', character = ''] = credit.split(' as ');
    return { name, character };
  });
}

function interleave<T>(lists: T[][]): T[] {
  const longest = Math.max(...lists.map(list => list.length));
  return Array.from({ length: longest }, (_, index) =>
    lists.flatMap(list => list.slice(index, index + 1)),
  ).flat();
}
