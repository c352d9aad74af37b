import { z } from 'zod';
import {
  type Release,
  type ReleaseKind,
  releaseSchema,
} from '../../../../contract/releases';
import { type Day, daySchema } from '../../../../contract/time';
import { goodRows, orNull } from '../replies';

export const RELEASE_TYPE = {
  premiere: 1,
  limited: 2,
  theatrical: 3,
  digital: 4,
  physical: 5,
  television: 6,
};

/** A film's release dates in every country. */
export const worldReleasesSchema = z.object({
  general: daySchema.nullable(),
  countries: z.record(z.string(), z.array(releaseSchema)),
});
export type WorldReleases = z.infer<typeof worldReleasesSchema>;

// TMDB writes a calendar day as midnight UTC. Converting it would lose a day.
const listingSchema = z
  .object({ type: z.number(), release_date: z.iso.datetime() })
  .transform(row => ({ type: row.type, day: row.release_date.slice(0, 10) }));
type Listing = z.infer<typeof listingSchema>;

const countryListingsSchema = z.object({
  iso_3166_1: z.string().length(2),
  release_dates: goodRows(listingSchema),
});

/** Later dates of one type are re-releases. */
function firstDay(listings: Listing[], type: number): Day | undefined {
  return listings
    .filter(listing => listing.type === type)
    .map(listing => listing.day)
    .sort()[0];
}

function toReleases(listings: Listing[]): Release[] {
  const cinemaDay =
    firstDay(listings, RELEASE_TYPE.theatrical) ??
    firstDay(listings, RELEASE_TYPE.limited);
  const days: [ReleaseKind, Day | undefined][] = [
    ['cinema', cinemaDay],
    ['digital', firstDay(listings, RELEASE_TYPE.digital)],
    ['disc', firstDay(listings, RELEASE_TYPE.physical)],
  ];
  return days.flatMap(([kind, day]) => (day ? [{ kind, day }] : []));
}

/** TMDB's headline date falls back to these, which are no release to announce. */
function isOnlyPremiereOrBroadcast(day: Day, listings: Listing[]): boolean {
  const thatDay = listings.filter(listing => listing.day === day);
  return (
    thatDay.length > 0 &&
    thatDay.every(({ type }) =>
      [RELEASE_TYPE.premiere, RELEASE_TYPE.television].includes(type),
    )
  );
}

export const releasesReplySchema: z.ZodType<WorldReleases> = z
  .object({
    id: z.number(),
    release_date: orNull(daySchema),
    release_dates: orNull(
      z.object({ results: goodRows(countryListingsSchema) }),
    ),
  })
  .transform(({ release_date: headline, release_dates }) => {
    const countries = release_dates?.results ?? [];
    const everywhere = countries.flatMap(country => country.release_dates);
    const isRelease =
      headline !== null && !isOnlyPremiereOrBroadcast(headline, everywhere);
    return {
      general: isRelease ? headline : null,
      countries: Object.fromEntries(
        countries.map(country => [
          country.iso_3166_1,
          toReleases(country.release_dates),
        ]),
      ),
    };
  });
