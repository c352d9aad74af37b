import { randomBytes, randomInt } from 'node:crypto';
import { Hono } from 'hono';
import { z } from 'zod';
import { orderSchema, type Purchase, type Purchases } from './purchase';

/** Takes the place of the stores' payment sheets, for fake billing and tests. */
export function tillRoutes(purchases: Purchases): Hono {
  const app = new Hono();

  app.post('/purchases', async c => {
    const body: unknown = await c.req.json().catch(() => null);
    const { data: order, error } = orderSchema.safeParse(body);
    if (error) {
      return c.json({ error: z.prettifyError(error) }, 400);
    }
    const token = newToken(order.store);
    purchases.set(token, {
      ...order,
      token,
      acknowledged: false,
      purchasedAtMs: Date.now(),
      refundedAtMs: order.state === 'refunded' ? Date.now() : undefined,
    });
    return c.json({ token }, 201);
  });

  app.get('/purchases/:token', c => {
    const purchase = purchases.get(c.req.param('token'));
    return purchase ? c.json(purchase) : c.notFound();
  });

  app.post('/purchases/:token/refund', c => {
    const purchase = purchases.get(c.req.param('token'));
    if (!purchase) {
      return c.notFound();
    }
    purchase.state = 'refunded';
    purchase.refundedAtMs ??= Date.now();
    return c.json(purchase);
  });

  return app;
}

function newToken(store: Purchase['store']): string {
  return store === 'appStore'
    ? `20${randomInt(10 ** 13, 10 ** 14)}`
    : randomBytes(48).toString('base64url');
}
