import { DAY, SECOND } from '../../../contract/time';
import { aMovie } from '../../../test/builders';
import { eventually } from '../../../test/eventually';
import { linkedPhone, Phone } from '../../../test/phone';
import { fillerMovies } from '../../../test/standIn';

test('a rating made offline stays pending through three restarts', async () => {
  const { phone } = await linkedPhone({ ratings: 1 });
  const [movie] = await fillerMovies(1);
  phone.connectivity.setOnline(false);

  phone.app.library.rate(movie, 3);
  const afterEachRestart = [1, 2, 3].map(() => phone.launch().rating(movie));

  expect(afterEachRestart).toEqual(['3 pending', '3 pending', '3 pending']);
  phone.connectivity.setOnline(true);
  await eventually(() => expect(phone.rating(movie)).toBe('3 synced'));
});

test('a rating made offline reaches Trakt with the time of the tap', async () => {
  const { phone, trakt } = await linkedPhone({ ratings: 1 });
  const [movie] = await fillerMovies(1);
  phone.connectivity.setOnline(false);
  phone.clock.offsetMs = -2 * DAY;
  phone.app.library.rate(movie, 3);
  const { tappedAt } = phone.queue[0].change;

  phone.clock.offsetMs = 0;
  phone.launch().connectivity.setOnline(true);
  await phone.untilAllSent();

  const { ratings } = await trakt.read();
  expect(ratings[movie.id].ratedAt).toBe(tappedAt - (tappedAt % SECOND));
});

test('a 9 given while a 6 is in flight wins, and is not shown as synced early', async () => {
  const { phone, trakt } = await linkedPhone({ ratings: 1 });
  const [movie] = await fillerMovies(1);
  const six = await trakt.holdNextReply('POST /trakt/sync/ratings');
  phone.app.library.rate(movie, 6);
  await six.arrived();

  phone.app.library.rate(movie, 9);
  const nine = await trakt.holdNextReply('POST /trakt/sync/ratings');
  await six.release();
  await nine.arrived();
  expect(phone.rating(movie)).toBe('9 pending');

  await nine.release();
  await eventually(() => expect(phone.rating(movie)).toBe('9 synced'));
  expect((await trakt.read()).ratings[movie.id].rating).toBe(9);
});

test('of 1,200 changes, the three refused inside a 201 fail by name and the rest sync', async () => {
  const { phone, trakt } = await linkedPhone();
  const unknown = [1, 2, 3].map(n =>
    aMovie(900_000_000_000 + n, `Unknown ${n}`),
  );
  const known = await fillerMovies(1197);

  for (const movie of [unknown[0], ...known, unknown[1], unknown[2]]) {
    phone.app.library.addTo('collection', movie);
  }
  await phone.app.sync.refresh();

  expect((await trakt.read()).collection).toHaveLength(1197);
  expect(phone.queue).toMatchObject(
    unknown.map(movie => ({
      change: { entry: { movie } },
      failure: { reason: 'notFound' },
    })),
  );
});

test('a tap writes one key to storage', async () => {
  const { phone } = await linkedPhone({ ratings: 50 });
  const [movie] = await fillerMovies(1);
  const writesBefore = phone.storage.writes;

  phone.app.library.rate(movie, 2);

  expect(phone.storage.writes - writesBefore).toBe(1);
});

test('ratings in a row read no page of the library', async () => {
  const { phone, trakt } = await linkedPhone({ ratings: 3 });
  const pagesBefore = await trakt.requests('GET /trakt/sync/.*/movies');

  for (const movie of await fillerMovies(3)) {
    phone.app.library.rate(movie, 1);
    await phone.untilAllSent();
  }

  expect(await trakt.requests('GET /trakt/sync/.*/movies')).toEqual(
    pagesBefore,
  );
});

test('a second open phone shows a rating without being asked to refresh', async () => {
  const { phone, trakt } = await linkedPhone({ ratings: 1 });
  const second = await new Phone().launch().link(trakt);
  const [movie] = await fillerMovies(1);

  phone.app.library.rate(movie, 2);

  await eventually(() => expect(second.rating(movie)).toBe('2 synced'));
});

test('undoing a removal puts the rating back with its old date', async () => {
  const { phone, trakt } = await linkedPhone({ ratings: 1 });
  const before = (await trakt.read()).ratings;
  const [{ entry }] = phone.shelf('ratings');
  phone.app.library.remove(entry);
  await phone.untilAllSent();

  phone.app.library.restore(entry);
  await phone.untilAllSent();

  expect((await trakt.read()).ratings).toEqual(before);
});
