import { z } from 'zod';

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
