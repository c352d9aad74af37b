import { DAY, MINUTE } from '../../contract/time';
import { NO_SCORES } from '../../dev/standIn/catalogue/sampleScores';
import { linkedPhone, Phone } from '../../test/phone';
import { serverFirestore } from '../../test/server';
import {
  addFault,
  addMovie,
  control,
  findMovie,
  tmdbRequestsFor,
} from '../../test/standIn';

function getMovie(movie, audience = {}, phone = new Phone().launch()) {
  return phone.app.api.call('getMovie', {
    movieId: movie.id,
    language: 'en',
    country: 'US',
    ...audience,
  });
}

async function ageCache(movie, ageMs) {
  const cache = serverFirestore().collection('cache');
  const parts = await cache
    .where('key', 'array-contains-any', [movie.id, movie.tmdbId])
    .get();
  await Promise.all(
    parts.docs.map(({ ref }) => ref.update({ cachedAt: Date.now() - ageMs })),
  );
}

test('a movie has its facts, people and consensus', async () => {
  const { data } = await getMovie(await findMovie('Inception'));

  expect(data).toMatchObject({
    releaseDate: '2010-07-16',
    runtimeMin: 148,
    directors: ['Christopher Nolan'],
    cast: expect.arrayContaining([
      expect.objectContaining({ name: 'Leonardo DiCaprio' }),
    ]),
    consensus: expect.any(String),
  });
});

test.each([
  ['under 24 hours old is served from the cache', DAY - MINUTE, 1],
  ['24 hours old is fetched again', DAY, 2],
])('a copy %s', async (_, ageMs, requests) => {
  const movie = await addMovie('Cached');
  await getMovie(movie);
  await ageCache(movie, ageMs);

  await getMovie(movie);

  expect(await tmdbRequestsFor(movie)).toHaveLength(requests);
});

test('when a refresh fails, the older copy is served and marked as stale', async () => {
  const movie = await addMovie('Old Copy');
  const first = await getMovie(movie);
  await ageCache(movie, 2 * DAY);
  await addFault({
    match: `/movies/${movie.id}|/movie/${movie.tmdbId}`,
    effect: 'refuse',
  });

  expect(await getMovie(movie)).toMatchObject({
    data: first.data,
    stale: true,
  });
});

test.each([
  ['fails', 'refuse'],
  ['is slow', 'holdReply'],
])('when TMDB %s, only its own part is missing', async (_, effect) => {
  const movie = await addMovie('Half There', { directors: ['Ada Vane'] });
  await addFault({ match: `/tmdb/movie/${movie.tmdbId}`, effect });

  const { data } = await getMovie(movie);

  expect(data).toMatchObject({
    title: 'Half There',
    directors: [],
    scores: { imdb: { value: expect.any(Number) } },
  });
});

test('a gap is not cached', async () => {
  const movie = await addMovie('Second Try');
  await addFault({
    match: `/movies/${movie.id}/ratings`,
    effect: 'refuse',
    times: 1,
  });
  expect(await getMovie(movie)).toMatchObject({
    data: { scores: { imdb: null } },
    freshForMs: MINUTE,
  });

  expect((await getMovie(movie)).data.scores.imdb).not.toBeNull();
});

test('a film that nobody has scored has six nulls, not zeros', async () => {
  const { data } = await getMovie(
    await addMovie('Unscored', { scores: NO_SCORES }),
  );

  expect(Object.values(data.scores)).toEqual(Array(6).fill(null));
});

test.each([
  ['de', 'Auf Deutsch'],
  ['fr', 'In English'],
])('the synopsis in %s is “%s”', async (language, synopsis) => {
  const movie = await addMovie('Translated', {
    synopsis: { en: 'In English', de: 'Auf Deutsch' },
  });

  expect((await getMovie(movie, { language })).data.synopsis).toBe(synopsis);
});

test('an unknown movie is reported as not found', async () => {
  await expect(getMovie({ id: '999999999999' })).rejects.toMatchObject({
    failure: { reason: 'notFound' },
  });
});

test('browsing spends a linked user’s own rate limit at Trakt', async () => {
  const { phone, trakt } = await linkedPhone();

  await getMovie(await addMovie('On My Token'), {}, phone);

  expect(await trakt.requests('/trakt/movies/')).toHaveLength(2);
});

test('browsing works with an expired token, and does not refresh it', async () => {
  const { phone, trakt } = await linkedPhone();
  await phone.app.sync.refresh();
  await control('expireAccessTokens', trakt.username);

  const { data } = await getMovie(await addMovie('No Token'), {}, phone);

  expect(data.scores.imdb).not.toBeNull();
  expect(await trakt.requests('oauth/token')).toEqual([]);
});
