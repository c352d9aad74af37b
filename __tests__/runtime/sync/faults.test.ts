import { SECOND } from '../../../contract/time';
import { eventually } from '../../../test/eventually';
import { linkedPhone } from '../../../test/phone';
import { serverFirestore } from '../../../test/server';
import { fillerMovies } from '../../../test/standIn';

const RATING_WRITES = 'POST /trakt/sync/ratings';

async function phoneWithFailedRating() {
  const { phone, trakt } = await linkedPhone({ ratings: 1 });
  const [movie] = await fillerMovies(1);
  const endOutage = await trakt.fault({
    match: RATING_WRITES,
    effect: 'refuse',
  });
  phone.app.library.rate(movie, 2);
  await eventually(() => expect(phone.rating(movie)).toBe('2 failed'));
  await endOutage();
  return { phone, trakt, movie };
}

test('a change fails after three attempts, with a longer wait before each', async () => {
  const { phone, trakt } = await phoneWithFailedRating();

  expect(await trakt.requests(RATING_WRITES)).toHaveLength(3);
  expect(phone.clock.waits.slice(0, 2)).toEqual([2 * SECOND, 4 * SECOND]);
});

test('a change that failed on a passing fault is sent when the app next opens', async () => {
  const { phone, movie } = await phoneWithFailedRating();

  phone.launch();

  await eventually(() => expect(phone.rating(movie)).toBe('2 synced'));
});

test('a change that failed on a passing fault is sent on reconnecting', async () => {
  const { phone, movie } = await phoneWithFailedRating();

  phone.connectivity.setOnline(false);
  phone.connectivity.setOnline(true);

  await eventually(() => expect(phone.rating(movie)).toBe('2 synced'));
});

describe('with the watchlist at the account’s limit', () => {
  async function addAndRate() {
    const { phone, trakt } = await linkedPhone({
      isVip: false,
      ratings: 1,
      watchlist: 1000,
    });
    const [movie] = await fillerMovies(1);
    phone.app.library.addTo('watchlist', movie);
    phone.app.library.rate(movie, 2);
    await phone.app.sync.refresh();
    return { phone, trakt, movie };
  }

  test('an addition fails at once and names the limit', async () => {
    const { phone, trakt } = await addAndRate();

    expect(phone.queue).toMatchObject([
      { failure: { reason: 'accountLimit', limit: 1000 } },
    ]);
    expect(await trakt.requests('POST /trakt/sync/watchlist')).toHaveLength(1);
  });

  test('a rating in the same batch still syncs', async () => {
    const { phone, movie } = await addAndRate();

    expect(phone.rating(movie)).toBe('2 synced');
  });
});

test.each([
  ['with Retry-After waits that long', { 'Retry-After': '7' }, [7, 7, 7, 7]],
  ['without Retry-After backs off', {}, [2, 4, 8, 16]],
])('a 429 %s, and uses up no attempt', async (_, headers, waitsInSeconds) => {
  const { phone, trakt } = await linkedPhone({ ratings: 1 });
  const [movie] = await fillerMovies(1);
  await trakt.fault({
    match: RATING_WRITES,
    effect: 'refuse',
    status: 429,
    headers,
    times: 4,
  });

  phone.app.library.rate(movie, 2);
  await phone.untilAllSent();

  expect(phone.clock.waits).toEqual(
    waitsInSeconds.map(seconds => seconds * SECOND),
  );
});

test('3,000 ratings all arrive, at 250 a page', async () => {
  const { phone, trakt } = await linkedPhone({ ratings: 3000 });

  expect(phone.shelf('ratings')).toHaveLength(3000);
  expect(await trakt.requests('GET /trakt/sync/ratings')).toHaveLength(12);
});

test('nothing is deleted when page two of the ratings fails', async () => {
  const { phone, trakt } = await linkedPhone({ ratings: 300 });
  const [movie] = await fillerMovies(1);
  await trakt.fault({ match: 'ratings/movies.*page=2', effect: 'refuse' });
  await trakt.website('rate', Number(movie.id), 2);

  await phone.app.sync.refresh();
  await eventually(() =>
    expect(phone.app.stores.syncStatus.getState().problem).not.toBeNull(),
  );

  const ratings = serverFirestore().collection(`users/${phone.uid}/ratings`);
  expect((await ratings.where('entry', '==', null).get()).size).toBe(0);
  expect(phone.shelf('ratings')).toHaveLength(300);
});

test('a sync completes once the lock of a function that died has lapsed', async () => {
  const { phone } = await linkedPhone({ ratings: 1 });
  const [movie] = await fillerMovies(1);
  const lock = {
    holder: 'a dead function',
    expiresAt: Date.now() + 5 * SECOND,
  };
  await serverFirestore().doc(`locks/${phone.uid}`).set(lock);

  phone.app.library.rate(movie, 2);

  await eventually(() => expect(phone.rating(movie)).toBe('2 synced'));
  expect(Date.now()).toBeGreaterThan(lock.expiresAt);
});

test('a library entry that became unreadable is fetched again', async () => {
  const { phone } = await linkedPhone({ ratings: 3 });
  const [movie] = await fillerMovies(1);
  phone.storage.set(`v1/library/ratings:${movie.id}`, '{"kind":"rat');

  await phone.launch().app.sync.refresh();

  expect(phone.shelf('ratings')).toHaveLength(3);
});

describe('with one play that Trakt keeps failing on', () => {
  async function withFailingPlay() {
    const { phone, trakt } = await linkedPhone({ ratings: 1 });
    const [movie, cursed] = await fillerMovies(2);
    await trakt.fault({
      match: 'POST /trakt/sync/history',
      effect: 'refuse',
      status: 500,
    });
    phone.app.library.markWatched(cursed, 'now');
    await eventually(() =>
      expect(phone.find('watched', cursed).syncState).toBe('failed'),
    );
    return { phone, trakt, movie };
  }

  test('a rating of another film still goes out', async () => {
    const { phone, movie } = await withFailingPlay();

    phone.app.library.rate(movie, 2);

    await eventually(() => expect(phone.rating(movie)).toBe('2 synced'));
  });

  test('a rating from the website still comes in', async () => {
    const { phone, trakt, movie } = await withFailingPlay();
    await trakt.website('rate', Number(movie.id), 2);

    phone.device.moveTo('foreground');

    await eventually(() => expect(phone.rating(movie)).toBe('2 synced'));
  });
});
