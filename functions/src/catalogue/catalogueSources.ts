import type { Firestore } from 'firebase-admin/firestore';
import { findUsableAccessToken } from '../account/session';
import type { CallContext } from '../calls/context';
import {
  createRottenTomatoes,
  type RottenTomatoes,
} from '../sources/rottenTomatoes';
import { createTmdb, type Tmdb } from '../sources/tmdb/client';
import {
  createTraktCatalogue,
  type TraktCatalogue,
} from '../sources/trakt/catalogue';

export interface CatalogueSources {
  db: Firestore;
  trakt: TraktCatalogue;
  tmdb: Tmdb;
  /** Absent without a licence. */
  critics?: RottenTomatoes;
}

export function catalogueSources(context: CallContext): CatalogueSources {
  const { db, sources, http } = context;
  let accessToken: Promise<string | null> | undefined;
  return {
    db,
    trakt: createTraktCatalogue(sources.trakt, http, () => {
      accessToken ??= findUsableAccessToken(context);
      return accessToken;
    }),
    tmdb: createTmdb(sources.tmdb, http),
    critics: sources.reviews && createRottenTomatoes(sources.reviews, http),
  };
}
