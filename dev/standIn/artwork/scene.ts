import type { Palette } from './palettes';

/**
 * Motifs draw one wide scene with x = 0 at its centre. A backdrop shows its
 * whole width; a poster shows the middle, with the title below `GROUND`.
 */
export const LEFT = -680;
export const RIGHT = 680;
export const WIDTH = RIGHT - LEFT;
export const HEIGHT = 900;
export const GROUND = 690;

/** Gives a number between its bounds. */
export type Random = (min: number, max: number) => number;

/** Draws SVG elements over the sky, back to front. */
export type Motif = (inks: Palette, random: Random) => string[];

/** Repeats for a given seed, so that a film keeps its picture. */
export function seededRandom(seed: number): Random {
  let step = seed % 100_003;
  return (min, max) => {
    step += 1;
    const fraction = Math.abs(Math.sin(step * 12.9898) * 43_758.5453) % 1;
    return min + fraction * (max - min);
  };
}

export function times<T>(count: number, draw: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => draw(index));
}

/** Draws at even steps from the scene's left edge to beyond its right. */
export function across<T>(
  step: number,
  draw: (x: number, index: number) => T,
): T[] {
  return times(Math.ceil(WIDTH / step) + 2, index =>
    draw(LEFT + index * step, index),
  );
}
