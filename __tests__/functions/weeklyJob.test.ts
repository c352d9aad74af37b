import { refreshWatchlistReleases } from '../../functions/src/releases/weeklyJob';
import { aMovie } from '../../test/builders';
import { addFault, addMovie, fillerMovies } from '../../test/standIn';
import { createJobWorld } from '../../test/weeklyJob';

const tmdbIdsOf = movies => movies.map(movie => movie.tmdbId);

test('TMDB is asked once for each film, however many users want it', async () => {
  const { db, tmdb, askedFor, addUser } = createJobWorld();
  const movies = await fillerMovies(7);
  await Promise.all(Array.from({ length: 45 }, () => addUser(movies)));

  await refreshWatchlistReleases(db, tmdb, 'week 1');

  expect(askedFor).toEqual(tmdbIdsOf(movies));
});

test('a film that only users without reminders want is skipped', async () => {
  const { db, tmdb, askedFor, addUser } = createJobWorld();
  const [wanted, skipped] = await fillerMovies(2);
  await addUser([wanted]);
  await addUser([wanted, skipped], {});

  await refreshWatchlistReleases(db, tmdb, 'week 1');

  expect(askedFor).toEqual([wanted.tmdbId]);
});

test('when one of 400 films gives a 404, the other 399 refresh', async () => {
  const { db, tmdb, addUser, savedFilms } = createJobWorld();
  await addUser([aMovie(1), ...(await fillerMovies(399))]);

  await refreshWatchlistReleases(db, tmdb, 'week 1');

  expect(
    (await savedFilms()).filter(film => film.releases.general),
  ).toHaveLength(399);
});

test('dates that have not changed are not rewritten', async () => {
  const { db, tmdb, addUser, savedFilms } = createJobWorld();
  await addUser(await fillerMovies(3));
  await refreshWatchlistReleases(db, tmdb, 'week 1');
  const before = await savedFilms();

  await refreshWatchlistReleases(db, tmdb, 'week 2');

  expect(await savedFilms()).toEqual(before);
});

test('a run that is cut short goes on from the last page that it finished', async () => {
  const { db, tmdb, askedFor, addUser } = createJobWorld();
  const movies = await fillerMovies(6);
  await Promise.all(Array.from({ length: 50 }, () => addUser(movies)));
  const secondPage = tmdbIdsOf(movies.slice(4));
  const releases = id =>
    secondPage.includes(id)
      ? Promise.reject(new Error('Timed out'))
      : tmdb.releases(id);
  await expect(
    refreshWatchlistReleases(db, { releases }, 'week 1'),
  ).rejects.toThrow('Timed out');
  askedFor.length = 0;

  await refreshWatchlistReleases(db, tmdb, 'week 1');

  expect(askedFor).toEqual(secondPage);
});

test('a retry asks again for just the film that TMDB failed on', async () => {
  const { db, tmdb, askedFor, addUser } = createJobWorld();
  const flaky = await addMovie('Flaky');
  await addUser([flaky, ...(await fillerMovies(2))]);
  await addFault({
    match: `/tmdb/movie/${flaky.tmdbId}`,
    effect: 'refuse',
    times: 1,
  });
  await expect(refreshWatchlistReleases(db, tmdb, 'week 1')).rejects.toThrow(
    'no answer',
  );
  askedFor.length = 0;

  await refreshWatchlistReleases(db, tmdb, 'week 1');

  expect(askedFor).toEqual([flaky.tmdbId]);
});
