import type { Palette } from '../palettes';
import {
  GROUND,
  HEIGHT,
  LEFT,
  RIGHT,
  WIDTH,
  times,
  type Random,
} from '../scene';
import {
  ellipse,
  faded,
  path,
  placed,
  rect,
  stroke,
  transformed,
} from '../shapes';
import { figure, stars, sun } from './parts';

export function stairs(inks: Palette): string[] {
  // The middle tread spans the origin, so that a figure can stand there.
  const flight = `M-825 608${'h50v-38'.repeat(33)}V${HEIGHT}Z`;
  return [
    sun([-40, 290], 150, inks.accent),
    placed([0, 400], 1, path(flight, inks.distance)),
    figure([0, 400], 1.5, inks.shadow),
    transformed(
      'scale(-1 1)',
      faded(0.5, placed([0, 640], 1, path(flight, inks.shadow))),
    ),
    placed([150, 590], 1, path(flight, inks.shadow)),
    figure([100, 628], 1.1, inks.light),
  ];
}

export function doorway(inks: Palette): string[] {
  const floor = 540;
  const arch = 'M-85 0V-250a85 85 0 0 1 170 0V0Z';
  return [
    ...[6.4, 4.8, 3.4, 2.3, 1.5].map(scale =>
      faded(
        0.13,
        transformed(
          `translate(0 ${floor}) scale(${scale} ${0.7 + scale / 3})`,
          path(arch, inks.accent),
        ),
      ),
    ),
    placed([0, floor], 1, path(arch, inks.light)),
    rect([LEFT, floor], WIDTH, HEIGHT, inks.shadow),
    path(`M-85 ${floor}H85L230 ${GROUND - 10}H-230Z`, inks.accent),
    figure([0, floor], 2.3, inks.shadow),
    transformed(
      `translate(0 ${floor}) skewX(24) scale(1.2 -0.55)`,
      figure([0, 0], 2.3, inks.shadow),
    ),
  ];
}

export function stage(inks: Palette, random: Random): string[] {
  const floor = 610;
  const folds = times(12, index => {
    const x = 150 + index * 46;
    return `M${x} 0Q${x + 10} 260 ${Math.max(x, 250 + index * 26)} 420V${floor}`;
  });
  const curtain =
    path(
      `M105 0Q120 290 240 420Q205 520 212 ${floor}H${RIGHT}V0Z`,
      inks.accent,
    ) + faded(0.22, stroke(folds.join(''), 13, inks.shadow));
  return [
    stars(inks.light, random),
    curtain,
    transformed('scale(-1 1)', curtain),
    rect([LEFT, floor], WIDTH, HEIGHT, inks.shadow),
    faded(0.35, path(`M-16 0H16L165 ${floor + 25}H-165Z`, inks.light)),
    ellipse([0, floor + 25], 165, 32, inks.light),
    figure([0, floor + 25], 2.2, inks.shadow),
  ];
}
