import type { Palette } from '../palettes';
import { GROUND, LEFT, WIDTH, times, type Random } from '../scene';
import { faded, path, placed, rect, stroke } from '../shapes';
import { clouds, figure, rollingLand, stars, sun } from './parts';

export function sea(inks: Palette, random: Random): string[] {
  const swell = (level: number, colour: string): string =>
    rollingLand(
      { level, height: 11, length: level / 3.6, phase: random(0, 6) },
      colour,
    );
  return [
    sun([random(40, 110), random(240, 380)], random(110, 160), inks.accent),
    clouds(inks.light, random),
    swell(480, inks.distance),
    placed(
      [-70, 520],
      1.25,
      path('M0 -200q80 90 84 176H0ZM-10 -170V-24H-84Z', inks.light),
      path('M-92 -14H100L66 26H-66ZM-7 -210h5V0h-5Z', inks.shadow),
    ),
    ...[540, 580, 620].map(level => faded(0.28, swell(level, inks.shadow))),
    swell(668, inks.shadow),
  ];
}

export function gate(inks: Palette, random: Random): string[] {
  const waterline = 500;
  const ripples = times(8, index => {
    const reach = random(50, 170);
    return stroke(
      `M${-reach} ${waterline + 16 + index * 20}H${reach}`,
      4,
      inks.light,
    );
  });
  return [
    stars(inks.light, random),
    sun([0, 290], 175, inks.light),
    rect([LEFT, waterline], WIDTH, GROUND, inks.distance),
    faded(0.45, ...ripples),
    path('M-122 280h28l-10 310h-36ZM122 280h-28l10 310h36Z', inks.accent),
    rect([-165, 340], 330, 22, inks.accent),
    rect([-11, 290], 22, 55, inks.accent),
    path('M-190 258q190 34 380 0l-12 34q-178 22 -356 0Z', inks.accent),
    path('M-212 234q212 46 424 0l-12 26q-200 36 -400 0Z', inks.shadow),
    path(`M-26 590h52L120 ${GROUND + 1}H-120Z`, inks.shadow),
    figure([0, 592], 1.15, inks.shadow),
  ];
}
