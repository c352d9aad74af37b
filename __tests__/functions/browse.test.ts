import { Phone } from '../../test/phone';
import { control, daysFromNow } from '../../test/standIn';

async function call(name, request) {
  const reply = await new Phone()
    .launch()
    .app.api.call(name, { page: 1, language: 'en', ...request });
  return reply.data;
}

test.each([
  ['openings', 0, 6],
  ['comingSoon', 7, 90],
  ['discReleases', -30, 7],
])(
  '%s holds the country’s dates from day %i to day %i',
  async (section, first, last) => {
    const { movies } = await call('getSection', { section, country: 'DE' });

    const dates = movies.map(movie => movie.releaseDate);
    expect(dates).not.toEqual([]);
    expect(
      dates.filter(
        date => date < daysFromNow(first) || date > daysFromNow(last),
      ),
    ).toEqual([]);
  },
);

test('a country with no disc dates gets those of the US', async () => {
  expect(
    await call('getSection', { section: 'discReleases', country: 'CL' }),
  ).toEqual(
    await call('getSection', { section: 'discReleases', country: 'US' }),
  );
});

test('a section that another user has loaded makes no upstream request', async () => {
  await call('getSection', { section: 'openings', country: 'NZ' });
  await call('getSection', { section: 'openings', country: 'NZ' });

  expect(
    await control('requests', { match: 'discover.*region=NZ' }),
  ).toHaveLength(1);
});

test('a section comes in pages of 20, and says when they end', async () => {
  const pages = await Promise.all(
    [2, 3].map(page =>
      call('getSection', { section: 'trending', country: 'US', page }),
    ),
  );

  expect(pages.map(page => [page.movies.length, page.hasMore])).toEqual([
    [20, true],
    [20, false],
  ]);
});

test.each([
  ['Mission: Impossible', 'Mission: Impossible'],
  ['Face/Off', 'Face/Off'],
  ['Amélie', 'Amélie'],
  ['  AMELIE ', 'Amélie'],
  ['ete   85', 'Été 85'],
])('searching for “%s” finds %s first', async (query, title) => {
  expect((await call('search', { query })).movies[0].title).toBe(title);
});

test('a query stays text in the address that is sent to Trakt', async () => {
  expect((await call('search', { query: 'zzz&query=heat#' })).movies).toEqual(
    [],
  );
});
