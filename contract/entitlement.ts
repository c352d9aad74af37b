import { z } from 'zod';
import { instantSchema, WEEK } from './time';

export const APPLICATION_ID = 'com.reeltally.app';
export const PRO_PRODUCT_ID = 'com.reeltally.app.pro';

export const receiptSchema = z.object({
  store: z.enum(['appStore', 'googlePlay']),
  /** The App Store's transaction id, or Google Play's purchase token. */
  token: z.string().regex(/^[\w-][\w.-]{0,999}$/),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  purchasedAt: instantSchema.nullable(),
  lastVerified: instantSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Pro outlasts an unreachable store by a week. 0 when there is no Pro. */
export function proEndsAt(entitlement: Entitlement | null): number {
  return entitlement?.isPro ? entitlement.lastVerified + WEEK : 0;
}
