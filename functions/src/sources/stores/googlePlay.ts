import type { AxiosInstance } from 'axios';
import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import {
  APPLICATION_ID,
  PRO_PRODUCT_ID,
} from '../../../../contract/entitlement';
import type { GooglePlayConfig } from '../../config';
import { hasStatus, type HttpFactory } from '../http';
import { isoInstant, orNull, parseReply } from '../replies';
import type { Verdict } from './verdict';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const accessSchema = z.object({ access_token: z.string() });

const purchaseSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.string() }),
  acknowledgementState: z.string().optional(),
  purchaseCompletionTime: orNull(isoInstant),
  productLineItem: z.array(
    z.object({
      productId: z.string(),
      productOfferDetails: orNull(z.object({ refundableQuantity: z.number() })),
    }),
  ),
});
type Purchase = z.infer<typeof purchaseSchema>;

async function signIn(
  config: GooglePlayConfig,
  http: HttpFactory,
): Promise<AxiosInstance> {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(config.clientEmail)
    .setAudience(config.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(config.privateKey, 'RS256'));
  const grant = new URLSearchParams({
    grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
    assertion,
  });
  const { data } = await http({}).post(config.tokenUrl, grant);
  const { access_token } = parseReply(accessSchema, data);
  return http({
    baseURL: `${config.apiUrl}/applications/${APPLICATION_ID}/purchases`,
    headers: { Authorization: `Bearer ${access_token}` },
  });
}

async function findPurchase(
  api: AxiosInstance,
  token: string,
): Promise<Purchase | null> {
  try {
    const { data } = await api.get(`/productsv2/tokens/${token}`);
    return parseReply(purchaseSchema, data);
  } catch (error) {
    if (hasStatus(error, 400, 404, 410)) {
      return null;
    }
    throw error;
  }
}

export async function askGooglePlay(
  config: GooglePlayConfig,
  http: HttpFactory,
  purchaseToken: string,
): Promise<Verdict> {
  const api = await signIn(config, http);
  const token = encodeURIComponent(purchaseToken);
  const purchase = await findPurchase(api, token);
  const pro = purchase?.productLineItem.find(
    line => line.productId === PRO_PRODUCT_ID,
  );
  if (!purchase || !pro) {
    return { state: 'invalid' };
  }

  const { purchaseState } = purchase.purchaseStateContext;
  if (purchaseState === 'PENDING') {
    return { state: 'pending' };
  }
  const isRefunded = pro.productOfferDetails?.refundableQuantity === 0;
  if (purchaseState !== 'PURCHASED' || isRefunded) {
    return { state: 'invalid' };
  }

  // Google refunds a purchase that is not acknowledged within three days.
  if (purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
    await api.post(
      `/products/${PRO_PRODUCT_ID}/tokens/${token}:acknowledge`,
      {},
    );
  }
  return {
    state: 'purchased',
    purchaseId: purchaseToken,
    purchasedAt: purchase.purchaseCompletionTime ?? Date.now(),
  };
}
