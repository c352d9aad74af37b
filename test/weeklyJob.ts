import { randomBytes } from 'node:crypto';
import type { MovieSummary } from '../contract/movie';
import { standInSources } from '../dev/functions/standInSources';
import { createHttp } from '../functions/src/sources/http';
import { createTmdb } from '../functions/src/sources/tmdb/client';
import { serverFirestore } from './server';
import { STAND_IN_URL } from './standIn';

const tmdb = createTmdb(standInSources(STAND_IN_URL).tmdb, createHttp);

/** The job covers every user, so it gets a database that nothing else is using. */
export function createJobWorld() {
  const db = serverFirestore(`demo-job-${randomBytes(6).toString('hex')}`);
  const askedFor: number[] = [];

  return {
    db,
    askedFor,
    tmdb: {
      ...tmdb,
      releases(tmdbId: number) {
        askedFor.push(tmdbId);
        return tmdb.releases(tmdbId);
      },
    },
    async addUser(
      watchlist: MovieSummary[],
      profile: object = { pushToken: 'a-phone' },
    ) {
      const user = db.collection('users').doc();
      const batch = db.batch().set(user, profile);
      for (const movie of watchlist) {
        batch.set(user.collection('items').doc(), {
          shelf: 'watchlist',
          entry: { movie },
        });
      }
      await batch.commit();
    },
    savedFilms: async () =>
      (await db.collection('releases').get()).docs.map(film => film.data()),
  };
}
