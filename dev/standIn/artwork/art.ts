import { cycle } from '../catalogue/cycle';
import type { Genre } from '../catalogue/genres';
import { foldedCity, rain, skyline, tower } from './motifs/cities';
import { doorway, stage, stairs } from './motifs/interiors';
import { dunes, flowers, forest, mountains, road } from './motifs/landscapes';
import { balloons, eclipse, planet, spiral } from './motifs/skies';
import { gate, sea } from './motifs/waters';
import { PALETTES, type PaletteName } from './palettes';
import type { Motif } from './scene';

export const MOTIFS = {
  balloons,
  doorway,
  dunes,
  eclipse,
  flowers,
  foldedCity,
  forest,
  gate,
  mountains,
  planet,
  rain,
  road,
  sea,
  skyline,
  spiral,
  stage,
  stairs,
  tower,
} satisfies Record<string, Motif>;

type MotifName = keyof typeof MOTIFS;

/** What a film's poster and backdrop show, and in which inks. */
export interface Art {
  motif: MotifName;
  palette: PaletteName;
}

const MOTIFS_BY_GENRE: Record<Genre, MotifName[]> = {
  action: ['road', 'skyline', 'tower'],
  adventure: ['mountains', 'sea', 'dunes'],
  animation: ['balloons', 'gate', 'flowers'],
  comedy: ['balloons', 'stage', 'skyline'],
  crime: ['skyline', 'doorway', 'rain'],
  drama: ['sea', 'stairs', 'doorway'],
  family: ['balloons', 'forest', 'flowers'],
  fantasy: ['gate', 'forest', 'mountains'],
  history: ['dunes', 'tower', 'sea'],
  horror: ['forest', 'doorway', 'eclipse'],
  music: ['stage'],
  mystery: ['spiral', 'stairs', 'rain'],
  romance: ['rain', 'flowers', 'sea'],
  'science-fiction': ['planet', 'eclipse', 'foldedCity'],
  thriller: ['spiral', 'stairs', 'road'],
  war: ['eclipse', 'dunes', 'mountains'],
  western: ['dunes', 'road', 'mountains'],
};

const PALETTE_NAMES = Object.keys(PALETTES) as PaletteName[];

export function artForGenre(genre: Genre, seed: number): Art {
  return {
    motif: cycle(MOTIFS_BY_GENRE[genre], seed),
    palette: cycle(PALETTE_NAMES, seed),
  };
}
