import { isDeepStrictEqual } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import { orGap } from '../sources/http';
import type { Tmdb } from '../sources/tmdb/client';
import {
  findFilmReleases,
  pacedReleaseLookup,
  saveFilmReleases,
} from './filmReleases';
import { wantedFilms } from './wantedFilms';

/** More failures than this mean that TMDB is down, and a retry should wait. */
const MAX_FAILED_FILMS = 200;

interface Progress {
  scheduleTime: string;
  lastTmdbId: number;
  failedTmdbIds: number[];
}

/**
 * Refreshes the release dates of every film that someone wants reminding of.
 * A retry has the same `scheduleTime`, and carries on where the last try ended.
 */
export async function refreshWatchlistReleases(
  db: Firestore,
  tmdb: Tmdb,
  scheduleTime: string,
): Promise<void> {
  const lookUp = pacedReleaseLookup(tmdb);
  const progressDoc = db.collection('jobs').doc('weekly');
  const saved = (await progressDoc.get()).data() as Progress | undefined;
  const earlierTry = saved?.scheduleTime === scheduleTime ? saved : undefined;
  const failed = new Set(earlierTry?.failedTmdbIds);
  let lastTmdbId = earlierTry?.lastTmdbId ?? 0;

  async function refreshFilm(tmdbId: number): Promise<void> {
    const releases = await orGap(lookUp(tmdbId));
    if (!releases) {
      failed.add(tmdbId);
      return;
    }
    const known = await findFilmReleases(db, tmdbId);
    if (!isDeepStrictEqual(known?.releases, releases)) {
      await saveFilmReleases(db, tmdbId, releases);
    }
    failed.delete(tmdbId);
  }

  async function refreshPage(tmdbIds: number[]): Promise<void> {
    await Promise.all(tmdbIds.map(refreshFilm));
    lastTmdbId = Math.max(lastTmdbId, ...tmdbIds);
    await progressDoc.set({
      scheduleTime,
      lastTmdbId,
      failedTmdbIds: [...failed],
    });
  }

  await refreshPage([...failed]);
  for await (const tmdbIds of wantedFilms(db, lastTmdbId)) {
    if (failed.size > MAX_FAILED_FILMS) {
      break;
    }
    await refreshPage(tmdbIds);
  }

  if (failed.size > 0) {
    // Failing is what makes the scheduler try again.
    throw new Error(`TMDB gave no answer for ${failed.size} films`);
  }
}
