import {
  collection,
  type Firestore,
  getCount,
  getDocs,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  where,
} from 'firebase/firestore/lite';
import { FailureError } from '../../../contract/failure';
import {
  type Row,
  ROW_COLLECTIONS,
  rowSchema,
} from '../../../contract/library';
import { MINUTE } from '../../../contract/time';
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

/** These requests have no timeout of their own, and one that hung would stall sync. */
function inTime<T>(request: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new FailureError('unreachable')),
      MINUTE,
    );
    request
      .then(resolve, (error: unknown) => reject(toFailureError(error)))
      .finally(() => clearTimeout(timer));
  });
}

async function readInPages(
  rows: Query,
  onPage: (rows: Row[]) => void,
): Promise<void> {
  const { docs } = await inTime(getDocs(query(rows, limit(ROWS_PER_PAGE))));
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
    const reads = ROW_COLLECTIONS.map(name => {
      const rows = query(
        collection(firestore, 'users', uid, name),
        where('revision', '>', after),
        where('revision', '<=', upTo),
        orderBy('revision'),
      );
      return read(rows);
    });
    // If one fails, the others must end too before sync moves on to newer rows.
    await Promise.allSettled(reads);
    return Promise.all(reads);
  }

  return {
    async count(range) {
      const counts = await fromEachCollection(range, rows =>
        inTime(getCount(rows)),
      );
      return counts.reduce((sum, result) => sum + result.data().count, 0);
    },
    async read(range, onPage) {
      await fromEachCollection(range, rows => readInPages(rows, onPage));
    },
  };
}
