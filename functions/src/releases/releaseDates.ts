import type { Firestore } from 'firebase-admin/firestore';
import type { ReplyOf, RequestOf } from '../../../contract/callables';
import { chunk } from '../../../contract/collections';
import { DAY, MINUTE } from '../../../contract/time';
import type { CallContext } from '../calls/context';
import { orGap } from '../sources/http';
import { createTmdb } from '../sources/tmdb/client';
import {
  type FilmReleases,
  findFilmReleases,
  pacedReleaseLookup,
  releasesCollection,
  releasesIn,
  saveFilmReleases,
} from './filmReleases';

/** The most values that Firestore takes in one `in` filter. */
const IDS_PER_QUERY = 30;

async function findChanged(
  db: Firestore,
  tmdbIds: number[],
  since: number,
): Promise<FilmReleases[]> {
  const results = await Promise.all(
    chunk(tmdbIds, IDS_PER_QUERY).map(ids =>
      releasesCollection(db)
        .where('tmdbId', 'in', ids)
        .where('savedAt', '>', since)
        .get(),
    ),
  );
  return results
    .flatMap(result => result.docs)
    .map(document => document.data() as FilmReleases);
}

/** A film that TMDB fails on is left out, so the phone asks for it again. */
async function findOrFetch(
  { db, sources, http }: CallContext,
  tmdbIds: number[],
): Promise<FilmReleases[]> {
  const lookUp = pacedReleaseLookup(createTmdb(sources.tmdb, http));
  const films = await Promise.all(
    tmdbIds.map(async tmdbId => {
      const saved = await findFilmReleases(db, tmdbId);
      // The weekly job has skipped it if nobody with reminders wanted it.
      if (saved && Date.now() - saved.savedAt < DAY) {
        return saved;
      }
      const releases = await orGap(lookUp(tmdbId));
      return releases && saveFilmReleases(db, tmdbId, releases);
    }),
  );
  return films.filter(film => film !== undefined);
}

export async function getReleaseDates(
  context: CallContext,
  { tmdbIds, country, changedSince }: RequestOf<'releaseDates'>,
): Promise<ReplyOf<'releaseDates'>> {
  // Set back a little, to catch a write that is stamped but not yet visible.
  const checkedAt = Date.now() - MINUTE;
  const films = changedSince
    ? await findChanged(context.db, tmdbIds, changedSince)
    : await findOrFetch(context, tmdbIds);
  return {
    checkedAt,
    films: Object.fromEntries(
      films.map(film => [film.tmdbId, releasesIn(country, film.releases)]),
    ),
  };
}
