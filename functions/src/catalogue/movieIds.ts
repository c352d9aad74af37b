import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import type { MovieSummary } from '../../../contract/movie';
import type { CatalogueSources } from './catalogueSources';

/** Pairs of ids never change, so each costs one Trakt request, ever. */
function idPairs(db: Firestore): CollectionReference {
  return db.collection('movieIds');
}

export async function rememberIds(
  db: Firestore,
  movies: Pick<MovieSummary, 'id' | 'tmdbId'>[],
): Promise<void> {
  const batch = db.batch();
  for (const { id, tmdbId } of movies) {
    if (tmdbId) {
      batch.set(idPairs(db).doc(String(tmdbId)), { movieId: id, tmdbId });
    }
  }
  await batch.commit();
}

/** Null while Trakt does not list the film. */
export async function findMovieId(
  { db, trakt }: CatalogueSources,
  tmdbId: number,
): Promise<string | null> {
  const pair = await idPairs(db).doc(String(tmdbId)).get();
  if (pair.exists) {
    return pair.get('movieId');
  }
  const id = await trakt.findMovieId(tmdbId);
  if (id) {
    await rememberIds(db, [{ id, tmdbId }]);
  }
  return id;
}

export async function recallTmdbId(
  db: Firestore,
  movieId: string,
): Promise<number | null> {
  const pairs = await idPairs(db)
    .where('movieId', '==', movieId)
    .limit(1)
    .get();
  return pairs.docs[0]?.get('tmdbId') ?? null;
}
