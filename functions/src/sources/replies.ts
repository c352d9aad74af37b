import { z } from 'zod';
import { FailureError } from '../../../contract/failure';

/** A field that may be absent or malformed without spoiling its row. */
export function orNull<T>(schema: z.ZodType<T>): z.ZodType<T | null> {
  return schema.nullable().catch(null);
}

/** An array in which an odd row is left out and the rest are kept. */
export function goodRows<T>(row: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(orNull(row))
    .transform(rows => rows.filter(value => value !== null));
}

/** The services send `""` and `0` for what they do not know. */
export const textOrNull = orNull(z.string().trim().min(1));
export const positiveOrNull = orNull(z.number().positive());

export const isoInstant = z.iso
  .datetime({ offset: true })
  .transform(text => Date.parse(text));

export function parseReply<T>(schema: z.ZodType<T>, body: unknown): T {
  const parsed = schema.safeParse(body);
  if (!parsed.success) {
    throw new FailureError('upstreamUnavailable');
  }
  return parsed.data;
}
