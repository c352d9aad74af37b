import { releasesIn } from '../../../functions/src/releases/filmReleases';
import {
  RELEASE_TYPE,
  releasesReplySchema,
} from '../../../functions/src/sources/tmdb/releasesReply';

/** `listings` are written as `US theatrical 2027-03-12`. */
function germanReleases(headline, listings) {
  const results = ['US', 'DE'].map(country => ({
    iso_3166_1: country,
    release_dates: listings
      .map(listing => listing.split(' '))
      .filter(([where]) => where === country)
      .map(([, type, day]) => ({
        type: RELEASE_TYPE[type],
        release_date: `${day}T00:00:00.000Z`,
      })),
  }));
  const world = releasesReplySchema.parse({
    id: 1,
    release_date: headline,
    release_dates: { results },
  });
  return releasesIn('DE', world).map(({ kind, day }) => `${kind} ${day}`);
}

test('a country’s cinema, digital and disc dates keep their calendar days', () => {
  const listings = [
    'DE theatrical 2027-03-12',
    'DE digital 2027-05-01',
    'DE physical 2027-06-01',
  ];

  expect(germanReleases('2027-02-01', listings)).toEqual([
    'cinema 2027-03-12',
    'digital 2027-05-01',
    'disc 2027-06-01',
  ]);
});

test('a country with no cinema date gets the general release', () => {
  expect(germanReleases('2027-03-12', ['US theatrical 2027-03-12'])).toEqual([
    'general 2027-03-12',
  ]);
});

test.each(['premiere', 'television'])('a %s date is no release', type => {
  expect(germanReleases('2027-03-12', [`DE ${type} 2027-03-12`])).toEqual([]);
});

test('a film with no date has no release', () => {
  expect(germanReleases('', [])).toEqual([]);
});

test('the wide opening is preferred to an earlier limited one', () => {
  expect(
    germanReleases('2027-03-01', [
      'DE limited 2027-03-01',
      'DE theatrical 2027-03-12',
    ]),
  ).toEqual(['cinema 2027-03-12']);
});

test('a re-release is not announced as an opening', () => {
  expect(
    germanReleases('1999-06-17', [
      'DE theatrical 2027-03-12',
      'DE theatrical 1999-06-17',
    ]),
  ).toEqual(['cinema 1999-06-17']);
});

test('a film that goes straight to digital is not also “released” that day', () => {
  expect(germanReleases('2027-03-12', ['DE digital 2027-03-12'])).toEqual([
    'digital 2027-03-12',
  ]);
});
