/** What a store says of a receipt. A store that cannot say throws instead. */
export type Verdict =
  | { state: 'purchased'; purchaseId: string; purchasedAt: number }
  | { state: 'pending' }
  | { state: 'invalid' };
