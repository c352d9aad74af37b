import { SHOWTIMES_COUNTRIES } from '../../../contract/locale';
import { addDays } from '../../../contract/time';
import { RELEASE_TYPE, type Release } from './film';

const LONGEST_LAG_DAYS = 2;

// Home releases cover only some countries, as thinly as TMDB's do.
const STAGES = [
  {
    type: RELEASE_TYPE.theatrical,
    afterDays: 0,
    countries: SHOWTIMES_COUNTRIES,
  },
  {
    type: RELEASE_TYPE.digital,
    afterDays: 42,
    countries: ['AU', 'CA', 'DE', 'ES', 'FR', 'IT', 'MX', 'GB', 'US'],
  },
  {
    type: RELEASE_TYPE.disc,
    afterDays: 90,
    countries: ['DE', 'FR', 'GB', 'US'],
  },
];

/** A roll-out that starts in the US; other countries lag by up to two days. */
export function sampleReleases(usOpening: string, seed: number): Release[] {
  return STAGES.flatMap(({ type, afterDays, countries }) =>
    countries.map(country => ({
      country,
      type,
      date: addDays(usOpening, afterDays + lagDays(country, seed)),
    })),
  );
}

function lagDays(country: string, seed: number): number {
  return country === 'US'
    ? 0
    : (seed + SHOWTIMES_COUNTRIES.findIndex(code => code === country)) %
        (LONGEST_LAG_DAYS + 1);
}
