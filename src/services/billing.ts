import type { Receipt } from '../../contract/entitlement';

export type BillingResult =
  | { status: 'owned'; receipt: Receipt }
  | { status: 'none' | 'cancelled' | 'pending' | 'unavailable' };

/** The app store's billing for Pro. A receipt counts once the server verifies it. */
export interface Billing {
  buy(): Promise<BillingResult>;
  /** May ask the user to sign in to the store. */
  restore(): Promise<BillingResult>;
  /** What the store already knows, without asking the user anything. */
  status(): Promise<BillingResult>;
}
