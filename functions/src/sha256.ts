import { createHash } from 'node:crypto';

/** Turns any text into something that is safe as a document id. */
export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
