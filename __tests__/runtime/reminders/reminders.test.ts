import { DAY, HOUR } from '../../../contract/time';
import { eventually } from '../../../test/eventually';
import { phoneRemindedOf } from '../../../test/reminders';
import { runWeeklyJob, serverFirestore } from '../../../test/server';
import {
  addFault,
  addMovie,
  daysFromNow,
  fillerMovies,
  opensOn,
  updateMovie,
} from '../../../test/standIn';

const ONE_WAITING = '1 movie waiting on your watchlist';
const openingSoon = () => addMovie('Paper Harbour', opensOn(daysFromNow(3)));

test('a newly added film is named without waiting for the weekly job', async () => {
  const { nextReminder } = await phoneRemindedOf(await openingSoon());

  expect(nextReminder().body).toContain('Paper Harbour');
});

test('a film added on the website is named after a background refresh', async () => {
  const { phone, trakt, nextReminder } = await phoneRemindedOf();
  await trakt.website('addToWatchlist', Number((await openingSoon()).id));

  await phone.refreshInBackground();

  expect(nextReminder().body).toContain('Paper Harbour');
});

test('a film removed on the website is not named after the next refresh', async () => {
  const movie = await openingSoon();
  const { phone, trakt, nextReminder } = await phoneRemindedOf(
    movie,
    ...(await fillerMovies(1)),
  );
  await trakt.website('removeFromWatchlist', Number(movie.id));

  await phone.refreshInBackground();

  expect(nextReminder().body).toBe(ONE_WAITING);
});

test('a postponed film is not named after the next refresh', async () => {
  const movie = await openingSoon();
  const { dailyRefresh, nextReminder } = await phoneRemindedOf(movie);
  await updateMovie(movie, opensOn(daysFromNow(200)));
  await runWeeklyJob();

  await dailyRefresh();

  expect(nextReminder().body).toBe(ONE_WAITING);
});

test('a job that runs twice still leaves one notification for each week', async () => {
  const { phone, dailyRefresh } = await phoneRemindedOf(await openingSoon());
  const before = phone.push.system.waiting();

  await runWeeklyJob();
  await runWeeklyJob();
  await dailyRefresh();

  expect(phone.push.system.waiting()).toEqual(before);
});

test('a film whose dates TMDB failed to give gets them at the next refresh', async () => {
  const movie = await openingSoon();
  const { phone, nextReminder } = await phoneRemindedOf();
  await addFault({
    match: `/tmdb/movie/${movie.tmdbId}`,
    effect: 'refuse',
    times: 1,
  });
  phone.app.library.addTo('watchlist', movie);
  await phone.app.reminders.refresh();

  await phone.app.reminders.refresh();

  expect(nextReminder().body).toContain('Paper Harbour');
});

test('a German user hears of a film when it opens in Germany, not in the US', async () => {
  const releases = [
    { country: 'US', type: 3, date: daysFromNow(3) },
    { country: 'DE', type: 3, date: daysFromNow(31) },
  ];
  const { phone } = await phoneRemindedOf(
    await addMovie('Late Abroad', { releases }),
  );

  phone.app.settings.change({ showtimesCountry: 'DE' });

  const weeksNamingIt = () =>
    phone.push.system
      .waiting()
      .flatMap(({ body }, week) => (body.includes('Late Abroad') ? week : []));
  await eventually(() => expect(weeksNamingIt()).toEqual([4]));
});

describe('the schedule is replaced when', () => {
  async function scheduleAfter(change) {
    const { phone, nextReminder } = await phoneRemindedOf(
      ...(await fillerMovies(1)),
    );
    const before = nextReminder();
    change(phone);
    await eventually(() => expect(nextReminder()).not.toEqual(before));
    const { at, body } = nextReminder();
    return {
      movedBy: at - before.at,
      body,
      weeks: phone.push.system.waiting().length,
    };
  }

  test('the weekday changes', async () => {
    const notifyWeekday = new Date(daysFromNow(2)).getUTCDay();
    const schedule = await scheduleAfter(phone =>
      phone.app.settings.change({ notifyWeekday }),
    );
    expect(schedule).toMatchObject({ movedBy: DAY, weeks: 12 });
  });

  test('the hour changes', async () => {
    const schedule = await scheduleAfter(phone =>
      phone.app.settings.change({ notifyHour: 18 }),
    );
    expect(schedule).toMatchObject({ movedBy: 8 * HOUR, weeks: 12 });
  });

  test('the language changes', async () => {
    const schedule = await scheduleAfter(phone =>
      phone.app.settings.change({ language: 'de' }),
    );
    expect(schedule.body).toMatch(/^1 Film /);
  });

  test('the time zone changes', async () => {
    const schedule = await scheduleAfter(({ device }) => {
      device.timeZone = 'America/Phoenix';
      device.moveTo('foreground');
    });
    expect(schedule).toMatchObject({ movedBy: 7 * HOUR, weeks: 12 });
  });
});

test.each([
  [
    'the toggle is turned off',
    phone => phone.app.settings.change({ notifyEnabled: false }),
  ],
  ['the account is unlinked', phone => phone.app.account.unlink()],
  [
    'the watchlist is emptied',
    phone => phone.app.library.remove(phone.shelf('watchlist')[0].entry),
  ],
])('nothing stays scheduled once %s', async (_, act) => {
  const { phone } = await phoneRemindedOf(await openingSoon());

  await act(phone);

  await eventually(() => expect(phone.push.system.waiting()).toEqual([]));
});

test('the server knows of an account that wants reminders, for as long as it does', async () => {
  const { phone } = await phoneRemindedOf();
  const user = serverFirestore().doc(`users/${phone.uid}`);
  await eventually(async () =>
    expect((await user.get()).data()).toHaveProperty('pushToken'),
  );

  phone.app.settings.change({ notifyEnabled: false });

  await eventually(async () =>
    expect((await user.get()).data()).not.toHaveProperty('pushToken'),
  );
});
