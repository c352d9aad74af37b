import { cycle } from '../../catalogue/cycle';
import type { Palette } from '../palettes';
import { times, type Random } from '../scene';
import {
  circle,
  ellipse,
  faded,
  path,
  placed,
  stroke,
  transformed,
  type Point,
} from '../shapes';
import {
  clouds,
  figure,
  knoll,
  rollingLand,
  stars,
  sun,
  sunburst,
} from './parts';

// Turning by this much between items packs them evenly, like sunflower seeds.
const GOLDEN_ANGLE = 2.39996;

export function planet(inks: Palette, random: Random): string[] {
  const globe = transformed(
    `rotate(${random(-32, -12)})`,
    stroke('M-265 0a265 58 0 0 1 530 0', 14, inks.light),
    sun([0, 0], 160, inks.accent),
    faded(
      0.3,
      path('M0 -160a160 160 0 0 1 0 320a230 230 0 0 0 0 -320Z', inks.shadow),
    ),
    stroke('M-265 0a265 58 0 0 0 530 0', 14, inks.light),
  );
  return [
    stars(inks.light, random),
    placed([0, 290], random(0.85, 1.05), globe),
    circle([-200, random(80, 130)], 20, inks.horizon),
    rollingLand(
      { level: 630, height: 18, length: 420, phase: random(0, 6) },
      inks.distance,
    ),
    knoll(650, inks.shadow),
    figure([0, 650], 0.95, inks.light),
  ];
}

export function eclipse(inks: Palette, random: Random): string[] {
  return [
    sunburst([0, 290], inks.light),
    sun([0, 290], 185, inks.accent),
    circle([0, 290], 168, inks.light),
    circle([random(8, 20), 278], 160, inks.shadow),
    knoll(625, inks.distance),
    knoll(660, inks.shadow),
    figure([-70, 663], 1.25, inks.shadow),
    figure([70, 663], 1.25, inks.light),
  ];
}

export function spiral(inks: Palette, random: Random): string[] {
  const twist = random(0.02, 0.035);
  const arm = (start: number): string => {
    const edge = (offset: number): Point[] =>
      times(90, step => polar(step * 3, start + offset + step * 3 * twist));
    return `M${[...edge(0), ...edge(0.62).reverse()].join(' ')}Z`;
  };
  const arms = times(6, index =>
    path(arm((index * Math.PI) / 3), cycle([inks.light, inks.accent], index)),
  );
  return [
    placed(
      [0, 345],
      1,
      faded(
        0.6,
        ...[700, 560, 420, 290].map(radius =>
          faded(0.4, circle([0, 0], radius, inks.distance)),
        ),
      ),
      ...arms,
      transformed(
        `rotate(${random(130, 220)})`,
        figure([0, 100], 2, inks.shadow),
      ),
    ),
  ];
}

export function balloons(inks: Palette, random: Random): string[] {
  const colours = [inks.accent, inks.light, inks.accent, inks.horizon];
  const centres = times(22, (index): Point => {
    const [x, y] = polar(37 * Math.sqrt(index), index * GOLDEN_ANGLE);
    return [x + 20, y + 250];
  }).reverse();
  return [
    clouds(inks.light, random),
    rollingLand(
      { level: 630, height: 24, length: 520, phase: random(0, 6) },
      inks.distance,
    ),
    faded(
      0.5,
      ...centres.map(centre => stroke(`M${centre}L16 590`, 1.2, inks.shadow)),
    ),
    ...centres.map((centre, index) =>
      placed(
        centre,
        random(0.9, 1.15),
        faded(0.2, ellipse([3, 4], 37, 44, inks.shadow)),
        ellipse([0, 0], 36, 43, cycle(colours, index)),
        stroke('M-23 -12q3 -15 15 -19', 4, inks.light),
      ),
    ),
    knoll(660, inks.shadow),
    figure([0, 660], 1.2, inks.shadow),
  ];
}

function polar(radius: number, angle: number): Point {
  return [radius * Math.cos(angle), radius * Math.sin(angle)];
}
