import { DAY, HOUR } from '../../../contract/time';
import { eventually } from '../../../test/eventually';
import { linkedPhone, Phone } from '../../../test/phone';
import { fillerMovies } from '../../../test/standIn';

describe.each([
  ['right', 0],
  ['a day fast', DAY],
  ['a day slow', -DAY],
])('when the phone’s clock is %s', (_, clockError) => {
  async function scoresAfter({ phoneRatedAgo, websiteRatedAgo }) {
    const { phone, trakt } = await linkedPhone({ ratings: 1 });
    const [movie] = await fillerMovies(1);
    phone.connectivity.setOnline(false);
    phone.clock.offsetMs = clockError - phoneRatedAgo;
    phone.app.library.rate(movie, 6);
    await trakt.website(
      'rate',
      Number(movie.id),
      9,
      Date.now() - websiteRatedAgo,
    );

    phone.clock.offsetMs = clockError;
    phone.connectivity.setOnline(true);
    await phone.untilAllSent();
    return {
      phone: phone.rating(movie),
      trakt: (await trakt.read()).ratings[movie.id].rating,
    };
  }

  test('a later 9 on the website beats an earlier 6 made offline', async () => {
    const scores = await scoresAfter({
      phoneRatedAgo: 20 * HOUR,
      websiteRatedAgo: 2 * HOUR,
    });
    expect(scores).toEqual({ phone: '9 synced', trakt: 9 });
  });

  test('a later 6 made offline beats an earlier 9 on the website', async () => {
    const scores = await scoresAfter({
      phoneRatedAgo: 2 * HOUR,
      websiteRatedAgo: 20 * HOUR,
    });
    expect(scores).toEqual({ phone: '6 synced', trakt: 6 });
  });
});

test('a later removal on one phone beats an earlier rating queued on another', async () => {
  const { phone, trakt } = await linkedPhone({ ratings: 1 });
  const offline = await new Phone().launch().link(trakt);
  const [movie] = await fillerMovies(1);
  offline.connectivity.setOnline(false);
  offline.clock.offsetMs = -HOUR;
  offline.app.library.rate(movie, 2);
  phone.app.library.remove(phone.find('ratings', movie).entry);
  await phone.untilAllSent();

  offline.clock.offsetMs = 0;
  offline.connectivity.setOnline(true);
  await offline.untilAllSent();

  expect(offline.rating(movie)).toBe('unrated');
  expect((await trakt.read()).ratings).toEqual({});
});

test.each([
  ['ratings', 'unrate'],
  ['watchlist', 'removeFromWatchlist'],
])(
  'an entry removed from %s on the website goes, and is never sent back',
  async (shelf, action) => {
    const { phone, trakt } = await linkedPhone({ [shelf]: 1 });
    const [movie] = await fillerMovies(1);

    await trakt.website(action, Number(movie.id));
    await phone.app.sync.refresh();
    await phone.launch().app.sync.refresh();

    expect(phone.shelf(shelf)).toEqual([]);
    expect(await trakt.requests('POST /trakt/')).toEqual([]);
  },
);

test('a watchlist add that is taken back before Trakt stamps it is removed everywhere', async () => {
  const { phone, trakt } = await linkedPhone();
  const [movie] = await fillerMovies(1);
  const beforeTheWrite = await trakt.holdNextReply('last_activities');
  phone.app.library.addTo('watchlist', movie);
  await beforeTheWrite.arrived();

  phone.app.library.remove(phone.find('watchlist', movie).entry);
  await beforeTheWrite.release();
  await phone.app.sync.refresh();

  expect(phone.shelf('watchlist')).toEqual([]);
  expect((await trakt.read()).watchlist).toEqual([]);
});

test('a removal beats our own earlier add, though Trakt stamped that later and its reply was lost', async () => {
  const { phone, trakt } = await linkedPhone();
  const [movie] = await fillerMovies(1);
  await trakt.fault({
    match: 'POST /trakt/sync/watchlist$',
    effect: 'loseReply',
    times: 1,
  });
  const beforeTheWrite = await trakt.holdNextReply('last_activities');
  phone.clock.offsetMs = -5000;
  phone.app.library.addTo('watchlist', movie);
  await beforeTheWrite.arrived();

  phone.app.library.remove(phone.find('watchlist', movie).entry);
  await beforeTheWrite.release();
  await phone.untilAllSent();

  expect((await trakt.read()).watchlist).toEqual([]);
});

test('a website rating made in the middle of our sync arrives on the next refresh', async () => {
  const { phone, trakt } = await linkedPhone({ ratings: 2 });
  const [ours, theirs] = await fillerMovies(2);
  const ourWrite = await trakt.holdNextReply('POST /trakt/sync/ratings');
  phone.app.library.rate(ours, 1);
  await ourWrite.arrived();

  await trakt.website('rate', Number(theirs.id), 2);
  await ourWrite.release();
  await phone.untilAllSent();
  await phone.app.sync.refresh();

  expect(phone.rating(theirs)).toBe('2 synced');
});

test('coming to the foreground fetches what changed on the website', async () => {
  const { phone, trakt } = await linkedPhone({ ratings: 1 });
  const [movie] = await fillerMovies(1);
  await trakt.website('rate', Number(movie.id), 2);

  phone.device.moveTo('foreground');

  await eventually(() => expect(phone.rating(movie)).toBe('2 synced'));
});

test('a website rating hidden by our own write still beats an older one from another phone', async () => {
  const { phone, trakt } = await linkedPhone({ ratings: 2 });
  const [ours, contested] = await fillerMovies(2);
  const offline = await new Phone().launch().link(trakt);
  offline.connectivity.setOnline(false);
  offline.clock.offsetMs = -DAY;
  offline.app.library.rate(contested, 6);
  const ourWrite = await trakt.holdNextReply('POST /trakt/sync/ratings');
  phone.app.library.rate(ours, 1);
  await ourWrite.arrived();
  await trakt.website('rate', Number(contested.id), 9);
  await ourWrite.release();
  await phone.untilAllSent();

  offline.clock.offsetMs = 0;
  offline.connectivity.setOnline(true);
  await offline.untilAllSent();

  expect((await trakt.read()).ratings[contested.id].rating).toBe(9);
});
