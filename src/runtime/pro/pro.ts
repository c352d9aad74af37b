import type { Receipt } from '../../../contract/entitlement';
import { DAY } from '../../../contract/time';
import type { Api } from '../../api/api';
import type { BillingResult } from '../../services/billing';
import type { Services } from '../../services/services';
import type { Stores } from '../../store/stores';

export type PurchaseOutcome =
  Exclude<BillingResult['status'], 'owned'> | 'granted' | 'refused';

export interface ProActions {
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
  /** Has the server check our receipt for the current uid. Never rejects. */
  verify(): Promise<void>;
  /** Verifies once at launch, then daily and after a try that failed. */
  verifyIfDue(): Promise<void>;
}

export function createProActions(
  { pro }: Stores,
  api: Api,
  { billing, clock }: Services,
): ProActions {
  let nextCheckAt = 0;
  // After a week away, Pro has run out only for want of asking.
  if (pro.getState().entitlement?.isPro) {
    pro.setState({ hasAskedStore: false });
  }

  async function redeem(receipt: Receipt): Promise<PurchaseOutcome> {
    // Saved first, so a purchase outlives a verification that does not get through.
    pro.setState({ receipt });
    const entitlement = await api.call('verifyEntitlement', receipt);
    if (pro.getState().receipt?.token === receipt.token) {
      pro.setState({
        entitlement,
        receipt: entitlement.isPro ? receipt : null,
      });
    }
    return entitlement.isPro ? 'granted' : 'refused';
  }

  async function settle(result: BillingResult): Promise<PurchaseOutcome> {
    return result.status === 'owned' ? redeem(result.receipt) : result.status;
  }

  async function verify(): Promise<void> {
    nextCheckAt = clock.now() + DAY;
    try {
      const known = await billing.status();
      const receipt =
        known.status === 'owned' ? known.receipt : pro.getState().receipt;
      if (receipt) {
        await redeem(receipt);
      }
    } catch {
      // The last entitlement stands, and runs out by itself after a week.
      nextCheckAt = 0;
    }
    pro.setState({ hasAskedStore: true });
  }

  return {
    buy: async () => settle(await billing.buy()),
    restore: async () => settle(await billing.restore()),
    verify,
    async verifyIfDue() {
      if (clock.now() >= nextCheckAt) {
        await verify();
      }
    },
  };
}
