import { randomInt } from 'node:crypto';

/**
 * Each kind of film has its own range of Trakt ids. None of them is also a TMDB
 * id here, so a caller that mixes the two up finds nothing.
 */
export const FIRST_TRAKT_ID = {
  wellKnown: 2_000_001,
  newRelease: 2_001_001,
  filler: 3_000_000,
};

const INVENTED_ID_OFFSET = 1_000_000_000;

// A random start, because callers' caches outlive this module and would
// otherwise answer for an earlier film with the same id.
let lastAddedId = randomInt(10_000_000, 900_000_000);

export function freshTraktId(): number {
  lastAddedId += 1;
  return lastAddedId;
}

/** The number in an invented film's TMDB and IMDb ids. */
export function toInventedId(traktId: number): number {
  return traktId + INVENTED_ID_OFFSET;
}

export function fromInventedId(inventedId: number): number {
  return inventedId - INVENTED_ID_OFFSET;
}
