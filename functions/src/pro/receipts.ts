import {
  type CollectionReference,
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Entitlement } from '../../../contract/entitlement';
import { FORMAT_VERSION, userDoc } from '../account/documents';

/** Reinstalling and unlinking each make a new uid; a shared receipt makes many. */
const UIDS_PER_PURCHASE = 10;

/** Hashes, so that our database holds nothing that could be replayed. */
export interface ProofOfPurchase {
  purchaseHash: string;
  /** A restored App Store purchase has a new receipt for the same purchase. */
  receiptHash: string;
}

function purchases(db: Firestore): CollectionReference {
  return db.collection('purchases');
}

/** Takes Pro from a user, if this proof is what gave it to them. */
async function revokeIfGrantedBy(
  transaction: Transaction,
  db: Firestore,
  uid: string,
  field: keyof ProofOfPurchase,
  hash: string,
): Promise<void> {
  const user = await transaction.get(userDoc(db, uid));
  if (user.get(`entitlement.${field}`) === hash) {
    transaction.update(user.ref, { 'entitlement.isPro': false });
  }
}

export function grantPro(
  db: Firestore,
  uid: string,
  entitlement: Entitlement & ProofOfPurchase,
): Promise<void> {
  const { purchaseHash } = entitlement;
  return db.runTransaction(async transaction => {
    const purchase = await transaction.get(purchases(db).doc(purchaseHash));
    const newestFirst = [
      ...new Set<string>([uid, ...(purchase.get('uids') ?? [])]),
    ];
    const oldest = newestFirst[UIDS_PER_PURCHASE];
    if (oldest) {
      await revokeIfGrantedBy(
        transaction,
        db,
        oldest,
        'purchaseHash',
        purchaseHash,
      );
    }
    transaction.set(purchase.ref, {
      uids: newestFirst.slice(0, UIDS_PER_PURCHASE),
    });
    transaction.set(
      userDoc(db, uid),
      { formatVersion: FORMAT_VERSION, entitlement },
      { merge: true },
    );
  });
}

export function revokeReceipt(
  db: Firestore,
  uid: string,
  receiptHash: string,
): Promise<void> {
  return db.runTransaction(transaction =>
    revokeIfGrantedBy(transaction, db, uid, 'receiptHash', receiptHash),
  );
}

/** Removes every mention of a user from the purchases that they have used. */
export async function releaseReceipts(
  db: Firestore,
  uid: string,
): Promise<void> {
  const used = await purchases(db).where('uids', 'array-contains', uid).get();
  await Promise.all(
    used.docs.map(({ ref }) =>
      ref.update({ uids: FieldValue.arrayRemove(uid) }),
    ),
  );
}
