import { cycle } from './cycle';
import type { CastMember } from './film';

const GIVEN_NAMES =
  'Maren Tobias Ilse Dario Noor Caspar Odile Ruben Signe Anselm Priya Matteo Wren Joaquín Leonie Idris Thea Kenji Paloma Emeka Saskia Lucan Yara'.split(
    ' ',
  );
const FAMILY_NAMES =
  'Ashgrove Valdesca Okonde Lindqvarn Marchetto Halloway Brennick Sorrentine Takemoro Quillane Dunmarsh Ferrazin Oyelade Kestrell Navarrin Whitlowe Amsberry Corvane Pellerby'.split(
    ' ',
  );

export function samplePerson(seed: number): string {
  return `${cycle(GIVEN_NAMES, seed)} ${cycle(FAMILY_NAMES, seed)}`;
}

export function sampleCast(seed: number): CastMember[] {
  return [1, 2, 3, 4].map(billing => ({
    name: samplePerson(seed + billing * 51),
    character: cycle(GIVEN_NAMES, seed + billing * 51 + 9),
  }));
}
