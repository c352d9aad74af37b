import type { Billing, BillingResult } from '../billing';

async function unavailable(): Promise<BillingResult> {
  return { status: 'unavailable' };
}

/** The app takes no billing library. An adapter for one replaces this in `index.js`. */
export const unavailableBilling: Billing = {
  buy: unavailable,
  restore: unavailable,
  status: unavailable,
};
