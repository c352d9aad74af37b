import { createI18n } from '../../../src/i18n/createI18n';
import { createFormats } from '../../../src/i18n/formats';
import { reminderText } from '../../../src/modules/reminders/reminderText';
import { outlookFor } from '../../../src/modules/reminders/upcoming';
import { aMovie } from '../../../test/builders';

const FRIDAY = '2027-03-12';
const NEXT_FRIDAY = '2027-03-19';

/** Takes each title's releases, written as `cinema 2027-03-12`. */
function textFor(releasesByTitle, timeZone = 'UTC') {
  const watchlist = Object.keys(releasesByTitle).map((title, index) =>
    aMovie(index + 1, title),
  );
  const toRelease = text => ({
    kind: text.split(' ')[0],
    day: text.split(' ')[1],
  });
  const films = Object.fromEntries(
    watchlist.map(movie => [
      movie.tmdbId,
      releasesByTitle[movie.title].map(toRelease),
    ]),
  );
  const outlook = outlookFor(watchlist, { country: 'US', films }, 'US');
  const text = reminderText(
    outlook,
    createI18n('en-US').t,
    createFormats('en-US', timeZone),
  );
  return (day, isLast = false) => text(day, isLast)?.body.split('\n');
}

test('it names three films with their kind and day, then counts the rest', () => {
  const linesOn = textFor({
    Echo: ['cinema 2027-03-18'],
    Bravo: ['digital 2027-03-13'],
    Alpha: ['cinema 2027-03-12'],
    Charlie: ['disc 2027-03-16'],
    Delta: ['cinema 2027-03-17'],
  });

  expect(linesOn(FRIDAY)).toEqual([
    'Alpha – in cinemas Friday',
    'Bravo – on digital Saturday',
    'Charlie – on disc Tuesday',
    'and 2 more',
  ]);
});

test('its own day and the sixth after are this week, the seventh is next week, and none comes twice', () => {
  const linesOn = textFor({
    Today: ['cinema 2027-03-12'],
    Sixth: ['cinema 2027-03-18'],
    Seventh: ['cinema 2027-03-19'],
  });

  expect(linesOn(FRIDAY)).toEqual([
    'Today – in cinemas Friday',
    'Sixth – in cinemas Thursday',
  ]);
  expect(linesOn(NEXT_FRIDAY)).toEqual(['Seventh – in cinemas Friday']);
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  '12 March is a Friday in %s too',
  timeZone => {
    expect(textFor({ Alpha: ['cinema 2027-03-12'] }, timeZone)(FRIDAY)).toEqual(
      ['Alpha – in cinemas Friday'],
    );
    expect(createFormats('en-GB', timeZone).fullDay(FRIDAY)).toBe(
      '12 March 2027',
    );
  },
);

test('a film with two releases in one week is named once', () => {
  expect(
    textFor({ Alpha: ['disc 2027-03-16', 'digital 2027-03-13'] })(FRIDAY),
  ).toEqual(['Alpha – on digital Saturday']);
});

test('a general release is not worded as an opening', () => {
  expect(textFor({ Alpha: ['general 2027-03-13'] })(FRIDAY)).toEqual([
    'Alpha – released Saturday',
  ]);
});

test.each([
  [{ Alpha: [] }, '1 movie waiting on your watchlist'],
  [
    { Alpha: [], Bravo: ['cinema 2027-03-11'] },
    '2 movies waiting on your watchlist',
  ],
])('a quiet week counts the watchlist: %j', (watchlist, line) => {
  expect(textFor(watchlist)(FRIDAY)).toEqual([line]);
});

test('an empty watchlist says nothing', () => {
  expect(textFor({})(FRIDAY)).toBeUndefined();
});

test('the last scheduled notification asks the user to open the app', () => {
  expect(textFor({ Alpha: [] })(FRIDAY, true)).toContain(
    'Open Reeltally to keep these reminders coming.',
  );
});
