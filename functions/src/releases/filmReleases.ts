import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import pThrottle from 'p-throttle';
import type { Release } from '../../../contract/releases';
import { DAY, SECOND } from '../../../contract/time';
import type { Tmdb } from '../sources/tmdb/client';
import type { WorldReleases } from '../sources/tmdb/releasesReply';

/** TMDB allows about 40, and people are browsing at the same time. */
const REQUESTS_PER_SECOND = 25;
/** TMDB's terms let us keep a copy for six months at most. */
const KEEP_MS = 180 * DAY;

/** One shared document per film, covering every country. */
export interface FilmReleases {
  tmdbId: number;
  releases: WorldReleases;
  savedAt: number;
}

export function releasesCollection(db: Firestore): CollectionReference {
  return db.collection('releases');
}

export async function findFilmReleases(
  db: Firestore,
  tmdbId: number,
): Promise<FilmReleases | undefined> {
  const document = await releasesCollection(db).doc(String(tmdbId)).get();
  return document.data() as FilmReleases | undefined;
}

export async function saveFilmReleases(
  db: Firestore,
  tmdbId: number,
  releases: WorldReleases,
): Promise<FilmReleases> {
  const film = { tmdbId, releases, savedAt: Date.now() };
  const deleteAt = new Date(film.savedAt + KEEP_MS);
  await releasesCollection(db)
    .doc(String(tmdbId))
    .set({ ...film, deleteAt });
  return film;
}

export function pacedReleaseLookup(tmdb: Tmdb): Tmdb['releases'] {
  const pace = { limit: 1, interval: SECOND / REQUESTS_PER_SECOND };
  return pThrottle(pace)(tmdb.releases);
}

export function releasesIn(
  country: string,
  { general, countries }: WorldReleases,
): Release[] {
  const local = countries[country] ?? [];
  const isCovered = local.some(
    release => release.kind === 'cinema' || release.day === general,
  );
  return general && !isCovered
    ? [{ kind: 'general', day: general }, ...local]
    : local;
}
