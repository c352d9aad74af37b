import { PRO_PRODUCT_ID } from '../../contract/entitlement';
import type { Billing, BillingResult } from '../../src/services/billing';
import type { Storage } from '../../src/services/storage';
import { postJson } from '../standIn/controlClient';

const TOKEN_KEY = 'fake-billing/token';
const store = 'googlePlay';

/** Buys Pro from the stand-in store. `storeAccount` is where the store remembers it. */
export function createFakeBilling(
  standInUrl: string,
  storeAccount: Storage,
): Billing {
  async function status(): Promise<BillingResult> {
    const token = storeAccount.getString(TOKEN_KEY);
    return token
      ? { status: 'owned', receipt: { store, token } }
      : { status: 'none' };
  }

  return {
    status,
    restore: status,
    async buy() {
      const { token } = await postJson<{ token: string }>(
        `${standInUrl}/stores/till/purchases`,
        {
          store,
          productId: PRO_PRODUCT_ID,
        },
      );
      storeAccount.set(TOKEN_KEY, token);
      return status();
    },
  };
}
