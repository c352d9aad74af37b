import type { Context } from 'hono';
import { decode } from 'hono/jwt';
import { z } from 'zod';

const LONGEST_LIFE_SECONDS = 3600;
const CLOCK_SKEW_SECONDS = 60;

const lifetimeClaims = z
  .object({ iat: z.number(), exp: z.number() })
  .refine(({ iat, exp }) => {
    const now = Date.now() / 1000;
    return (
      iat <= now + CLOCK_SKEW_SECONDS &&
      exp > now &&
      exp - iat <= LONGEST_LIFE_SECONDS
    );
  });

export function bearerToken(c: Context): string {
  return c.req.header('Authorization')?.match(/^Bearer (.+)$/)?.[1] ?? '';
}

/**
 * Whether a JWT is current and its `{ header, payload }` fit a schema. The
 * signature goes unchecked, because callers make up their keys as they start.
 */
export function isAcceptableJwt(jwt: string, schema: z.ZodType): boolean {
  try {
    const decoded = decode(jwt);
    return (
      schema.safeParse(decoded).success &&
      lifetimeClaims.safeParse(decoded.payload).success
    );
  } catch {
    return false;
  }
}
