import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions';
import type { HttpsFunction } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import type { CallableName } from '../../contract/callables';
import { beginLink, linkAccount } from './account/link';
import { deleteMyData, unlinkAccount } from './account/unlink';
import { callableFactory } from './calls/callable';
import { getMovie, getReviews, getTrailers } from './catalogue/movie';
import { search } from './catalogue/search';
import { getSection } from './catalogue/section';
import { cancelCheckIn, checkIn } from './checkIn/checkIn';
import type { FunctionsConfig } from './config';
import { verifyEntitlement } from './pro/verifyEntitlement';
import { getReleaseDates } from './releases/releaseDates';
import { refreshWatchlistReleases } from './releases/weeklyJob';
import { getShowtimes } from './showtimes/showtimes';
import { createHttp } from './sources/http';
import { createTmdb } from './sources/tmdb/client';
import { syncAccount } from './sync/syncAccount';

/** Per function. Anyone can call them, so this bounds the bill. */
const MAX_INSTANCES = 20;

/** Room for each concurrent call to hold a 20,000-film library; see docs/performance.md. */
const WHOLE_LIBRARY = {
  memory: '2GiB',
  timeoutSeconds: 300,
  concurrency: 8,
} as const;

export function createFunctions({
  secrets,
  readSources,
}: FunctionsConfig): Record<CallableName | 'weeklyJob', HttpsFunction> {
  const app = initializeApp();
  const db = getFirestore(app);
  setGlobalOptions({ secrets, memory: '512MiB', maxInstances: MAX_INSTANCES });
  const callable = callableFactory({ db, auth: getAuth(app), readSources });

  return {
    getSection: callable('getSection', getSection),
    search: callable('search', search),
    getMovie: callable('getMovie', getMovie),
    trailers: callable('trailers', getTrailers),
    reviews: callable('reviews', getReviews),
    releaseDates: callable('releaseDates', getReleaseDates),
    beginLink: callable('beginLink', beginLink),
    linkAccount: callable('linkAccount', linkAccount),
    unlinkAccount: callable('unlinkAccount', unlinkAccount),
    deleteMyData: callable('deleteMyData', deleteMyData, WHOLE_LIBRARY),
    syncAccount: callable('syncAccount', syncAccount, WHOLE_LIBRARY),
    checkIn: callable('checkIn', checkIn),
    cancelCheckIn: callable('cancelCheckIn', cancelCheckIn),
    verifyEntitlement: callable('verifyEntitlement', verifyEntitlement),
    showtimes: callable('showtimes', getShowtimes),
    // Wednesday leaves phones a day to fetch the dates before Friday's reminder.
    weeklyJob: onSchedule(
      {
        schedule: 'every wednesday 03:00',
        timeoutSeconds: 1800,
        retryCount: 5,
        minBackoffSeconds: 15 * 60,
        maxBackoffSeconds: 4 * 60 * 60,
        maxInstances: 1,
      },
      event =>
        refreshWatchlistReleases(
          db,
          createTmdb(readSources().tmdb, createHttp),
          event.scheduleTime,
        ),
    ),
  };
}
