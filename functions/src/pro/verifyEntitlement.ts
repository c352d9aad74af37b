import {
  type Entitlement,
  entitlementSchema,
  PRO_PRODUCT_ID,
  proEndsAt,
  type Receipt,
} from '../../../contract/entitlement';
import { FailureError } from '../../../contract/failure';
import { userDoc } from '../account/documents';
import type { CallContext } from '../calls/context';
import { sha256 } from '../sha256';
import { orGap } from '../sources/http';
import { askAppStore } from '../sources/stores/appStore';
import { askGooglePlay } from '../sources/stores/googlePlay';
import type { Verdict } from '../sources/stores/verdict';
import { grantPro, revokeReceipt } from './receipts';

/** Undefined when the store is not set up or does not answer. */
async function askStore(
  { sources, http }: CallContext,
  { store, token }: Receipt,
): Promise<Verdict | undefined> {
  const { appStore, googlePlay } = sources;
  return store === 'appStore'
    ? appStore && orGap(askAppStore(appStore, http, token))
    : googlePlay && orGap(askGooglePlay(googlePlay, http, token));
}

/** The only writer of an entitlement, and only on a store's word. */
export async function verifyEntitlement(
  context: CallContext,
  receipt: Receipt,
): Promise<Entitlement> {
  const verdict = await askStore(context, receipt);
  if (!verdict) {
    throw new FailureError('storeUnavailable');
  }
  if (verdict.state === 'pending') {
    throw new FailureError('purchasePending');
  }

  const { db, uid } = context;
  const lastVerified = Date.now();
  const receiptHash = sha256(`${receipt.store}:${receipt.token}`);
  if (verdict.state === 'invalid') {
    await revokeReceipt(db, uid, receiptHash);
    return { isPro: false, productId: null, purchasedAt: null, lastVerified };
  }

  const { purchaseId, purchasedAt } = verdict;
  const purchaseHash = sha256(`${receipt.store}:${purchaseId}`);
  const pro = {
    isPro: true,
    productId: PRO_PRODUCT_ID,
    purchasedAt,
    lastVerified,
  };
  await grantPro(db, uid, { ...pro, purchaseHash, receiptHash });
  return pro;
}

export async function requirePro({ db, uid }: CallContext): Promise<void> {
  const user = await userDoc(db, uid).get();
  const entitlement = entitlementSchema.safeParse(user.get('entitlement')).data;
  if (proEndsAt(entitlement ?? null) <= Date.now()) {
    throw new FailureError('proRequired');
  }
}
