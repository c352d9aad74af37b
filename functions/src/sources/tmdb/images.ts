import { z } from 'zod';
import type { TmdbConfig } from '../../config';
import { orNull } from '../replies';

const SIZES = { poster: 'w342', backdrop: 'w780', profile: 'w185' };

export const imagePathSchema = orNull(z.string().regex(/^\/\S{1,200}$/));

export function tmdbImageUrl(
  config: TmdbConfig,
  kind: keyof typeof SIZES,
  path: string | null,
): string | null {
  return path && `${config.imageUrl}/${SIZES[kind]}${path}`;
}
