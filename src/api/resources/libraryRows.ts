import {
  collection,
  type Firestore,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import {
  type Row,
  ROW_COLLECTIONS,
  rowSchema,
} from '../../../contract/library';
import { toFailureError } from '../client';

const ROWS_PER_PAGE = 500;

/** The rows written after one revision, up to and including another. */
export interface RevisionRange {
  uid: string;
  after: number;
  upTo: number;
}

export interface LibraryRows {
  count(range: RevisionRange): Promise<number>;
  read(range: RevisionRange, onPage: (rows: Row[]) => void): Promise<void>;
}

async function readInPages(
  rows: Query,
  onPage: (rows: Row[]) => void,
): Promise<void> {
  // Offline, a plain getDocs would succeed with nothing.
  const { docs } = await getDocsFromServer(query(rows, limit(ROWS_PER_PAGE)));
  onPage(docs.flatMap(row => rowSchema.safeParse(row.data()).data ?? []));
  if (docs.length === ROWS_PER_PAGE) {
    await readInPages(query(rows, startAfter(docs.at(-1))), onPage);
  }
}

export function createLibraryRows(firestore: Firestore): LibraryRows {
  async function fromEachCollection<T>(
    { uid, after, upTo }: RevisionRange,
    read: (rows: Query) => Promise<T>,
  ): Promise<T[]> {
    const results: T[] = [];
    try {
      for (const name of ROW_COLLECTIONS) {
        const rows = query(
          collection(firestore, 'users', uid, name),
          where('revision', '>', after),
          where('revision', '<=', upTo),
          orderBy('revision'),
        );
        results.push(await read(rows));
      }
      return results;
    } catch (error) {
      throw toFailureError(error);
    }
  }

  return {
    async count(range) {
      const counts = await fromEachCollection(range, getCountFromServer);
      return counts.reduce((sum, result) => sum + result.data().count, 0);
    },
    async read(range, onPage) {
      await fromEachCollection(range, rows => readInPages(rows, onPage));
    },
  };
}
