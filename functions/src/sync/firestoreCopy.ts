import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import pMap from 'p-map';
import { chunk } from '../../../contract/collections';
import { type Address, keyOf, type Shelf } from '../../../contract/library';
import { traktLinkDoc, userDoc } from '../account/documents';
import type { LibraryCopy, StoredRow } from './libraryCopy';

const ROWS_PER_COMMIT = 500;
const COMMITS_AT_ONCE = 4;

function hasOwnCollection(shelf: Shelf): boolean {
  return shelf === 'ratings' || shelf === 'lists';
}

function toRows(documents: DocumentSnapshot[]): StoredRow[] {
  return documents
    .filter(document => document.exists)
    .map(document => document.data() as StoredRow);
}

export function createFirestoreCopy(db: Firestore, uid: string): LibraryCopy {
  const user = userDoc(db, uid);

  function rowDoc(address: Address): DocumentReference {
    return hasOwnCollection(address.shelf)
      ? user.collection(address.shelf).doc(address.id)
      : user.collection('items').doc(keyOf(address));
  }

  function shelfQuery(shelf: Shelf): Query {
    return hasOwnCollection(shelf)
      ? user.collection(shelf)
      : user.collection('items').where('shelf', '==', shelf);
  }

  return {
    async findRows(addresses) {
      const documents = addresses.map(rowDoc);
      return documents.length > 0 ? toRows(await db.getAll(...documents)) : [];
    },
    async readShelf(shelf) {
      return toRows((await shelfQuery(shelf).get()).docs);
    },
    async saveRows(rows) {
      await pMap(
        chunk(rows, ROWS_PER_COMMIT),
        someRows => {
          const batch = db.batch();
          someRows.forEach(row => batch.set(rowDoc(row), row));
          return batch.commit();
        },
        { concurrency: COMMITS_AT_ONCE },
      );
    },
    async saveState(state) {
      await db
        .batch()
        .update(traktLinkDoc(db, uid), { sync: state })
        .update(user, { revision: state.revision })
        .commit();
    },
  };
}
