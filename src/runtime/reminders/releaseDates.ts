import { chunk } from '../../../contract/collections';
import { FailureError } from '../../../contract/failure';
import { MAX_RELEASE_LOOKUPS } from '../../../contract/releases';
import { DAY, WEEK } from '../../../contract/time';
import type { Call } from '../../api/client';
import { NO_RELEASE_DATES, type SavedState } from '../../store/savedState';

interface Need {
  tmdbIds: number[];
  country: string;
  /** The weekly job keeps dates fresh only for users who get reminders. */
  isCoveredByJob: boolean;
  now: number;
}

/**
 * Fetches dates for films that have none, and brings the rest up to date when
 * they are due. Progress is saved as it is made, so a failure loses nothing.
 */
export async function updateReleaseDates(
  store: SavedState['releaseDates'],
  call: Call,
  { tmdbIds, country, isCoveredByJob, now }: Need,
  onProgress: () => void,
): Promise<void> {
  const saved =
    store.getState().country === country ? store.getState() : NO_RELEASE_DATES;
  const wanted = new Set(tmdbIds.map(String));
  const kept = Object.entries(saved.films).filter(([id]) => wanted.has(id));
  // The store is saved whole on each change, and most refreshes drop nothing.
  if (
    saved.country !== country ||
    kept.length < Object.keys(saved.films).length
  ) {
    store.setState({ ...saved, country, films: Object.fromEntries(kept) });
  }

  const checkTimes: number[] = [];
  async function fetchDates(
    ids: number[],
    changedSince?: number,
  ): Promise<void> {
    for (const someIds of chunk(ids, MAX_RELEASE_LOOKUPS)) {
      const request = { tmdbIds: someIds, country, changedSince };
      const reply = await call('releaseDates', request);
      // Unlinking empties the store, and that watchlist must not come back into it.
      if (store.getState().country !== country) {
        throw new FailureError('notLinked');
      }
      checkTimes.push(reply.checkedAt);
      store.setState(({ films }) => ({ films: { ...films, ...reply.films } }));
      onProgress();
    }
  }

  const known = tmdbIds.filter(id => id in saved.films);
  await fetchDates(tmdbIds.filter(id => !(id in saved.films)));

  const age = Math.abs(now - saved.refreshedAt);
  if (age >= (isCoveredByJob ? DAY : WEEK)) {
    await fetchDates(known, isCoveredByJob ? saved.checkedAt : undefined);
    if (checkTimes.length > 0) {
      store.setState({ checkedAt: Math.min(...checkTimes), refreshedAt: now });
    }
  }
}
