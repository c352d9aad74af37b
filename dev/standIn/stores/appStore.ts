import { generateKeyPairSync } from 'node:crypto';
import { Hono } from 'hono';
import { sign } from 'hono/jwt';
import { z } from 'zod';
import { APPLICATION_ID } from '../../../contract/entitlement';
import { type Purchase, type Purchases } from './purchase';
import { bearerToken, isAcceptableJwt } from './tokens';

type Environment = 'Production' | 'Sandbox';

const callerJwt = z.object({
  header: z.object({
    alg: z.literal('ES256'),
    kid: z.string().min(1),
    typ: z.literal('JWT'),
  }),
  payload: z.object({
    iss: z.string().min(1),
    aud: z.literal('appstoreconnect-v1'),
    bid: z.literal(APPLICATION_ID),
  }),
});

// Only Apple can sign with a chain to its root, so replies carry no `x5c`.
const SIGNING_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  .privateKey.export({ type: 'pkcs8', format: 'pem' })
  .toString();

/** Stands in for one environment of the App Store Server API. */
export function appStoreRoutes(
  purchases: Purchases,
  environment: Environment,
): Hono {
  const app = new Hono();

  app.get('/inApps/v1/transactions/:id', async c => {
    if (!isAcceptableJwt(bearerToken(c), callerJwt)) {
      return c.text('Unauthenticated', 401);
    }
    const id = c.req.param('id');
    if (!/^\d+$/.test(id)) {
      return c.json(
        { errorCode: 4000006, errorMessage: 'Invalid transaction id.' },
        400,
      );
    }
    const purchase = purchases.get(id);
    if (!purchase || !hasTransactionIn(environment, purchase)) {
      return c.json(
        { errorCode: 4040010, errorMessage: 'Transaction id not found.' },
        404,
      );
    }
    const transaction = transactionJson(purchase, environment);
    return c.json({
      signedTransactionInfo: await sign(transaction, SIGNING_KEY, 'ES256'),
    });
  });

  return app;
}

/** A purchase that awaits approval has no transaction yet. */
function hasTransactionIn(
  environment: Environment,
  purchase: Purchase,
): boolean {
  return (
    purchase.store === 'appStore' &&
    purchase.state !== 'pending' &&
    purchase.sandbox === (environment === 'Sandbox')
  );
}

function transactionJson(
  purchase: Purchase,
  environment: Environment,
): Record<string, unknown> {
  return {
    transactionId: purchase.token,
    originalTransactionId: purchase.token,
    bundleId: APPLICATION_ID,
    productId: purchase.productId,
    type: 'Non-Consumable',
    inAppOwnershipType: 'PURCHASED',
    quantity: 1,
    environment,
    purchaseDate: purchase.purchasedAtMs,
    revocationDate: purchase.refundedAtMs,
    signedDate: Date.now(),
  };
}
