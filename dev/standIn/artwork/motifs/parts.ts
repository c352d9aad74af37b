import {
  GROUND,
  HEIGHT,
  LEFT,
  RIGHT,
  across,
  times,
  type Random,
} from '../scene';
import {
  circle,
  faded,
  path,
  placed,
  transformed,
  type Point,
} from '../shapes';

export function sun(centre: Point, radius: number, colour: string): string {
  const halos = [1.75, 1.35].map(spread =>
    faded(0.14, circle(centre, radius * spread, colour)),
  );
  return [...halos, circle(centre, radius, colour)].join('');
}

export function stars(colour: string, random: Random): string {
  return faded(
    0.8,
    ...times(170, () =>
      circle(
        [random(LEFT, RIGHT), random(0, GROUND)],
        random(0.6, 2.4),
        colour,
      ),
    ),
  );
}

export function sunburst(centre: Point, colour: string): string {
  const rays = times(24, index =>
    transformed(`rotate(${index * 15})`, path('M0 0L-60 -1000H60Z', colour)),
  );
  return faded(0.11, placed(centre, 1, ...rays));
}

export function clouds(colour: string, random: Random): string {
  const cloud = path(
    'M-90 0a26 26 0 0 1 34 -24a42 42 0 0 1 78 -12a30 30 0 0 1 44 14a22 22 0 0 1 24 22Z',
    colour,
  );
  return faded(
    0.5,
    ...across(230, x => placed([x, random(90, 400)], random(0.6, 1.2), cloud)),
  );
}

/** A person in a long coat, 100 units tall at scale 1. */
export function figure(feet: Point, scale: number, colour: string): string {
  return placed(
    feet,
    scale,
    circle([0, -91], 8.5, colour),
    path(
      'M-4 -84v4q-10 1 -11 11l-3 38h8l2 33h6l2 -33l2 33h6l2 -33h8l-3 -38q-1 -10 -11 -11v-4Z',
      colour,
    ),
  );
}

/** Fills everything below a line of points. */
export function land(ridge: Point[], colour: string): string {
  return path(`M${LEFT} ${HEIGHT}L${ridge.join(' ')}V${HEIGHT}Z`, colour);
}

export interface Wave {
  level: number;
  height: number;
  length: number;
  phase: number;
}

export function pointOnWave(wave: Wave, x: number): Point {
  const angle = (2 * Math.PI * x) / wave.length + wave.phase;
  return [x, wave.level + wave.height * Math.sin(angle)];
}

export function rollingLand(wave: Wave, colour: string): string {
  return land(
    across(8, x => pointOnWave(wave, x)),
    colour,
  );
}

/** A rounded hill whose summit is at the scene's centre line. */
export function knoll(summit: number, colour: string): string {
  const radius = 1400;
  return circle([0, summit + radius], radius, colour);
}
