import type { Film } from '../catalogue/film';

export type ImageKind = 'poster' | 'backdrop';

/** The part of an image's address that follows its size. */
export function imagePath(film: Film, kind: ImageKind): string | null {
  return film.art && `/${kind}-${film.tmdbId}.jpg`;
}

export function parseImageFile(
  file: string,
): { kind: ImageKind; tmdbId: number } | null {
  const match = /^(poster|backdrop)-(\d+)\.jpg$/.exec(file);
  return match && { kind: match[1] as ImageKind, tmdbId: Number(match[2]) };
}
