import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import {
  APPLICATION_ID,
  PRO_PRODUCT_ID,
} from '../../../../contract/entitlement';
import type { AppStoreConfig } from '../../config';
import { hasStatus, type HttpFactory } from '../http';
import { parseReply } from '../replies';
import type { Verdict } from './verdict';

const replySchema = z.object({ signedTransactionInfo: z.string() });

const proPurchaseSchema = z.object({
  bundleId: z.literal(APPLICATION_ID),
  productId: z.literal(PRO_PRODUCT_ID),
  type: z.literal('Non-Consumable'),
  originalTransactionId: z.string(),
  purchaseDate: z.number(),
  revocationDate: z.never().optional(),
});

async function signRequest(config: AppStoreConfig): Promise<string> {
  return new SignJWT({ bid: APPLICATION_ID })
    .setProtectedHeader({ alg: 'ES256', kid: config.keyId, typ: 'JWT' })
    .setIssuer(config.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(config.privateKey, 'ES256'));
}

export async function askAppStore(
  config: AppStoreConfig,
  http: HttpFactory,
  transactionId: string,
): Promise<Verdict> {
  const api = http({
    headers: { Authorization: `Bearer ${await signRequest(config)}` },
  });

  /** Null when that environment has no such transaction. */
  async function ask(host: string): Promise<Verdict | null> {
    try {
      const { data } = await api.get(
        `${host}/inApps/v1/transactions/${encodeURIComponent(transactionId)}`,
      );
      // It comes straight from Apple over TLS, so its signature adds nothing.
      const { signedTransactionInfo } = parseReply(replySchema, data);
      const pro = proPurchaseSchema.safeParse(decodeJwt(signedTransactionInfo));
      return pro.success
        ? {
            state: 'purchased',
            purchaseId: pro.data.originalTransactionId,
            purchasedAt: pro.data.purchaseDate,
          }
        : { state: 'invalid' };
    } catch (error) {
      if (hasStatus(error, 400, 404)) {
        return null;
      }
      throw error;
    }
  }

  try {
    const verdict =
      (await ask(config.productionUrl)) ?? (await ask(config.sandboxUrl));
    return verdict ?? { state: 'invalid' };
  } catch (error) {
    // Production answers 401 until the app has shipped, and App Review buys in
    // the sandbox. If the sandbox does not know it either, nobody has judged it.
    const verdict = hasStatus(error, 401) && (await ask(config.sandboxUrl));
    if (!verdict) {
      throw error;
    }
    return verdict;
  }
}
