import { createHash } from 'node:crypto';
import type { Trailer } from './film';

const YOUTUBE_KEY_LENGTH = 11;

/** The keys have YouTube's shape but name no video. */
export function sampleTrailers(seed: number): Trailer[] {
  return ['Official Trailer', 'Final Trailer'].map(name => ({
    key: createHash('sha256')
      .update(`${seed} ${name}`)
      .digest('base64url')
      .slice(0, YOUTUBE_KEY_LENGTH),
    name,
    language: 'en',
  }));
}
