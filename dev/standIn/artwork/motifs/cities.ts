import type { Palette } from '../palettes';
import { GROUND, LEFT, RIGHT, across, times, type Random } from '../scene';
import {
  ellipse,
  faded,
  path,
  placed,
  rect,
  stroke,
  transformed,
  type Point,
} from '../shapes';
import { clouds, figure, sun } from './parts';

export function skyline(inks: Palette, random: Random): string[] {
  return [
    sun([random(-110, 110), random(220, 300)], random(110, 160), inks.accent),
    clouds(inks.light, random),
    ...city(inks, random),
  ];
}

export function foldedCity(inks: Palette, random: Random): string[] {
  return [
    transformed('translate(0 640) rotate(180)', ...city(inks, random)),
    sun([0, 390], 100, inks.accent),
    transformed('translate(0 130)', ...city(inks, random)),
    building([-36, 450], 72, inks, random),
    figure([0, 450], 1.1, inks.shadow),
  ];
}

export function tower(inks: Palette, random: Random): string[] {
  const beams = [-56, -38, -20, 20, 38, 56].map(angle =>
    transformed(`rotate(${angle})`, path('M0 0L-70 -1100H70Z', inks.light)),
  );
  const tiers = times(5, tier => {
    const half = 22 + tier * 24;
    const top = 190 + tier * 92;
    const ribs = times(tier * 2 + 1, rib =>
      rect([(rib - tier) * 22 - 2.5, top + 22], 5, 58, inks.light),
    );
    return rect([-half, top], half * 2, GROUND, inks.shadow) + ribs.join('');
  });
  return [
    faded(0.18, placed([0, GROUND], 1, ...beams)),
    sun([0, 260], 140, inks.accent),
    ...distantBlocks(470, inks, random),
    path('M0 60L12 192H-12Z', inks.shadow),
    ...across(64, x => building([x, random(570, 650)], 65, inks, random)),
    ...tiers,
  ];
}

export function rain(inks: Palette, random: Random): string[] {
  const drops = times(
    300,
    () => `M${random(LEFT, RIGHT)} ${random(-30, GROUND)}l-9 36`,
  );
  const umbrella = transformed(
    'rotate(-10)',
    stroke('M0 -132V130', 5, inks.shadow),
    path(
      'M-160 0a160 120 0 0 1 320 0q-40 -28 -80 0q-40 -28 -80 0q-40 -28 -80 0q-40 -28 -80 0Z',
      inks.accent,
    ),
    faded(
      0.18,
      path(
        'M0 -120Q-76 -90 -80 0q40 -28 80 0ZM0 -120Q76 -90 80 0q40 -28 80 0A160 120 0 0 0 0 -120Z',
        inks.shadow,
      ),
    ),
  );
  return [
    faded(0.45, ...distantBlocks(330, inks, random)),
    faded(0.4, stroke(drops.join(''), 2, inks.light)),
    faded(0.5, ellipse([0, GROUND], 260, 46, inks.light)),
    placed([-8, 340], 1.1, umbrella),
    figure([-42, 675], 2.9, inks.shadow),
    figure([48, 675], 2.65, inks.shadow),
  ];
}

function city(inks: Palette, random: Random): string[] {
  return [
    ...distantBlocks(390, inks, random),
    ...across(72, x => building([x, random(410, 590)], 73, inks, random)),
  ];
}

function distantBlocks(
  roofline: number,
  inks: Palette,
  random: Random,
): string[] {
  return across(48, x =>
    rect([x, roofline + random(-70, 90)], 49, GROUND, inks.distance),
  );
}

function building(
  [x, top]: Point,
  width: number,
  inks: Palette,
  random: Random,
): string {
  const columns = 3;
  const floors = Math.floor((GROUND - top - 30) / 24);
  const litWindows = times(floors * columns, (index): Point => [
    x + 14 + (index % columns) * 16,
    top + 16 + Math.floor(index / columns) * 24,
  ])
    .filter(() => random(0, 1) < 0.3)
    .map(corner => rect(corner, 7, 11, inks.light));
  return rect([x, top], width, GROUND, inks.shadow) + litWindows.join('');
}
