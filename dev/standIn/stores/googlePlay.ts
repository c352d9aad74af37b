import { Hono, type Context } from 'hono';
import { APPLICATION_ID } from '../../../contract/entitlement';
import type { AccessTokens } from './googleOAuth';
import { type Purchase, type Purchases } from './purchase';
import { bearerToken } from './tokens';

const PURCHASES_PATH = `/applications/${APPLICATION_ID}/purchases`;

const PURCHASE_STATES = {
  purchased: 'PURCHASED',
  pending: 'PENDING',
  refunded: 'CANCELLED',
};

/** Stands in for the Google Play Developer API, version 3. */
export function googlePlayRoutes(
  purchases: Purchases,
  accessTokens: AccessTokens,
): Hono {
  const app = new Hono();

  function findPurchase(token: string): Purchase | undefined {
    const purchase = purchases.get(token);
    return purchase?.store === 'googlePlay' ? purchase : undefined;
  }

  app.use(async (c, next) => {
    const expiresAt = accessTokens.get(bearerToken(c)) ?? 0;
    return expiresAt > Date.now()
      ? next()
      : refuse(c, 401, 'The access token is missing, unknown or expired.');
  });

  app.get(`${PURCHASES_PATH}/productsv2/tokens/:token`, c => {
    const purchase = findPurchase(c.req.param('token'));
    return purchase
      ? c.json(purchaseJson(purchase))
      : refuse(c, 400, 'The purchase token is invalid.');
  });

  // Google puts the method in the last segment: "<token>:acknowledge".
  app.post(`${PURCHASES_PATH}/products/:productId/tokens/:call`, c => {
    const [token = '', method] = c.req.param('call').split(':');
    if (method !== 'acknowledge') {
      return c.notFound();
    }
    const purchase = findPurchase(token);
    if (purchase?.productId !== c.req.param('productId')) {
      return refuse(c, 400, 'The purchase token does not match the product.');
    }
    if (purchase.state !== 'purchased') {
      return refuse(c, 400, 'The purchase is pending or cancelled.');
    }
    purchase.acknowledged = true;
    return c.body(null, 204);
  });

  return app;
}

function purchaseJson(purchase: Purchase): object {
  const { state, productId, acknowledged, sandbox, purchasedAtMs } = purchase;
  return {
    kind: 'androidpublisher#productPurchaseV2',
    purchaseStateContext: { purchaseState: PURCHASE_STATES[state] },
    productLineItem: [
      {
        productId,
        productOfferDetails: {
          quantity: 1,
          refundableQuantity: state === 'refunded' ? 0 : 1,
        },
      },
    ],
    acknowledgementState: acknowledged
      ? 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'
      : 'ACKNOWLEDGEMENT_STATE_PENDING',
    ...(state !== 'pending' && {
      purchaseCompletionTime: new Date(purchasedAtMs).toISOString(),
    }),
    ...(sandbox && { testPurchaseContext: { fopType: 'TEST' } }),
  };
}

function refuse(c: Context, code: 400 | 401, message: string): Response {
  return c.json({ error: { code, message } }, code);
}
