import { z } from 'zod';

/** The app's bundle id on the App Store and its package name on Google Play. */
export const APPLICATION_ID = 'com.reeltally.app';

export const orderSchema = z.object({
  store: z.enum(['appStore', 'googlePlay']),
  productId: z.string().min(1),
  state: z.enum(['purchased', 'pending', 'refunded']).default('purchased'),
  sandbox: z.boolean().default(false),
});

export interface Purchase extends z.infer<typeof orderSchema> {
  /** Apple's transaction id or Google's purchase token. */
  token: string;
  acknowledged: boolean;
  purchasedAtMs: number;
  refundedAtMs?: number;
}

/** Everything the till has sold, by token. */
export type Purchases = Map<string, Purchase>;
