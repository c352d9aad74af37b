import type {
  Firestore,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

const ROWS_PER_PAGE = 200;
const TMDB_ID = 'entry.movie.tmdbId';

/**
 * The TMDB ids on the watchlists of users who want reminders: page by page, in
 * rising order and each once, so one id marks how far a run has come.
 */
export async function* wantedFilms(
  db: Firestore,
  afterTmdbId: number,
): AsyncGenerator<number[]> {
  const wantsReminders = new Map<string, Promise<boolean>>();

  function isWanted(row: QueryDocumentSnapshot): Promise<boolean> {
    const owner = row.ref.parent.parent!;
    const answer =
      wantsReminders.get(owner.id) ??
      owner.get().then(user => Boolean(user.get('pushToken')));
    wantsReminders.set(owner.id, answer);
    return answer;
  }

  const watchlistRows = db
    .collectionGroup('items')
    .where('shelf', '==', 'watchlist')
    .orderBy(TMDB_ID)
    .select(TMDB_ID)
    .limit(ROWS_PER_PAGE);

  let page = await watchlistRows.startAfter(afterTmdbId).get();
  while (!page.empty) {
    const wanted = await Promise.all(page.docs.map(isWanted));
    const tmdbIds = new Set<number>(
      page.docs
        .filter((_, index) => wanted[index])
        .map(row => row.get(TMDB_ID)),
    );
    yield [...tmdbIds];

    // Once a film is known to be wanted, its remaining rows need no reading.
    const lastRow = page.docs.at(-1)!;
    const lastId: number = lastRow.get(TMDB_ID);
    page = await watchlistRows
      .startAfter(tmdbIds.has(lastId) ? lastId : lastRow)
      .get();
  }
}
