import type { Palette } from '../palettes';
import { GROUND, LEFT, WIDTH, across, times, type Random } from '../scene';
import {
  circle,
  ellipse,
  faded,
  path,
  placed,
  rect,
  stroke,
  transformed,
  type Point,
} from '../shapes';
import {
  clouds,
  figure,
  knoll,
  land,
  pointOnWave,
  rollingLand,
  sun,
  sunburst,
} from './parts';

export function mountains(inks: Palette, random: Random): string[] {
  const peak = [
    path('M0 0L400 520H-400Z', inks.distance),
    path(
      'M0 0L100 130l-44 -18l-22 46l-40 -50l-38 36l-12 -34l-44 20Z',
      inks.light,
    ),
    faded(0.3, path('M0 0L400 520H70L10 300l30 -90l-46 -102Z', inks.shadow)),
  ];
  const foothills = (level: number): Point[] =>
    across(70, x => [x, level + random(-28, 28)]);
  return [
    sun([110, 220], 115, inks.accent),
    clouds(inks.light, random),
    ...[-520, -300, 230, 480].map(x =>
      placed([x, random(320, 400)], 0.8, ...peak),
    ),
    placed([-50, random(200, 250)], 1, ...peak),
    faded(0.5, land(foothills(580), inks.shadow)),
    land(foothills(655), inks.shadow),
  ];
}

export function dunes(inks: Palette, random: Random): string[] {
  const phase = random(0, 6);
  const crest = { level: 500, height: 36, length: 820, phase };
  return [
    sun([random(-60, 60), 330], 175, inks.light),
    faded(
      0.5,
      rollingLand({ ...crest, level: 490, phase: phase + 2.6 }, inks.distance),
    ),
    rollingLand(crest, inks.distance),
    ...[-50, -10, 50].map(x => figure(pointOnWave(crest, x), 0.7, inks.shadow)),
    faded(
      0.4,
      rollingLand({ ...crest, level: 575, phase: phase + 2 }, inks.shadow),
    ),
    rollingLand({ ...crest, level: 650, phase: phase + 4 }, inks.shadow),
  ];
}

export function forest(inks: Palette, random: Random): string[] {
  const pine =
    'M0 -200l26 62h-12l30 58h-16l34 64H6V30H-6V-16H-62l34 -64h-16l30 -58h-12Z';
  const nearPines = [-640, -520, -400, -280, -180, 190, 290, 410, 530, 640];
  return [
    sun([0, 260], 115, inks.light),
    faded(
      0.5,
      ...across(52, x =>
        placed([x, 590], random(0.7, 1.15), path(pine, inks.distance)),
      ),
    ),
    ...across(90, x =>
      Math.abs(x) < 80
        ? ''
        : placed([x, 660], random(1, 1.5), path(pine, inks.distance)),
    ),
    rect([LEFT, 640], WIDTH, GROUND, inks.distance),
    ...nearPines.map(x =>
      placed([x, GROUND + 50], random(1.8, 3), path(pine, inks.shadow)),
    ),
    knoll(650, inks.shadow),
    figure([0, 650], 1, inks.shadow),
    sun([26, 612], 9, inks.accent),
  ];
}

export function road(inks: Palette, random: Random): string[] {
  const horizon = 460;
  const vanishingPoint: Point = [0, horizon];
  const pole = stroke('M265 170V-250M220 -215h90M232 -180h66', 9, inks.shadow);
  const dash = path('M-6 160h12l3 48h-18Z', inks.light);
  return [
    sunburst(vanishingPoint, inks.light),
    sun([0, horizon - 70], 160, inks.accent),
    faded(
      0.6,
      land(
        across(60, x => [x, horizon - random(0.05, 0.25) * Math.abs(x)]),
        inks.distance,
      ),
    ),
    rect([LEFT, horizon], WIDTH, GROUND, inks.distance),
    path(`M0 ${horizon}L330 ${GROUND + 1}H-330Z`, inks.shadow),
    ...times(7, index => placed(vanishingPoint, 0.62 ** index, pole, dash)),
  ];
}

export function flowers(inks: Palette, random: Random): string[] {
  const flower = ([x, y]: Point, scale: number, petal: string): string => {
    const petals = times(14, index =>
      transformed(
        `rotate(${(index * 360) / 14})`,
        ellipse([0, -62], 14, 40, petal),
      ),
    );
    const leaves = path(
      'M0 220q-4 -70 70 -84q0 70 -70 84q4 -60 -62 -66q2 56 62 66Z',
      inks.shadow,
    );
    return (
      stroke(`M${x} ${y}V${GROUND}`, 7 * scale, inks.shadow) +
      placed([x, y], scale, leaves, ...petals, circle([0, 0], 30, inks.shadow))
    );
  };
  return [
    sunburst([0, 260], inks.light),
    knoll(590, inks.distance),
    ...across(136, x =>
      x === 0
        ? ''
        : flower([x, random(420, 560)], random(0.4, 0.65), inks.light),
    ),
    flower([0, 260], 1.6, inks.accent),
    knoll(665, inks.shadow),
  ];
}
