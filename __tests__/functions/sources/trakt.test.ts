import { createLibraryReader } from '../../../functions/src/sources/trakt/libraryReader';
import { scoresReplySchema } from '../../../functions/src/sources/trakt/scoresReply';
import { reconcile } from '../../../functions/src/sync/reconcile';
import { aMovie, aRating } from '../../../test/builders';

function row(id, fields = {}) {
  const movie = { title: `Movie ${id}`, ids: { trakt: id } };
  return { rating: 7, rated_at: '2026-01-01T00:00:00.000Z', movie, ...fields };
}

function readRatings(pages, itemCounts = pages.map(() => pages.flat().length)) {
  const get = async (_path, { page }) => ({
    data: pages[page - 1],
    headers: {
      'x-pagination-page-count': pages.length,
      'x-pagination-item-count': itemCounts[page - 1],
    },
  });
  return createLibraryReader({ get }, { imageScheme: 'https' }).ratings();
}

test('odd rows are left out, and the rest of the page is kept', async () => {
  const adultTitle = { movie: { title: null, ids: { trakt: null } } };

  const { rows } = await readRatings([
    [row(1, { rating: 0 }), null, row(2, adultTitle), row(3)],
  ]);

  expect(rows.map(({ entry }) => entry.movie.id)).toEqual(['3']);
});

test('a reply that is not a list fails the read', async () => {
  await expect(readRatings(['<html>Blocked</html>'])).rejects.toThrow(
    'upstreamUnavailable',
  );
});

test.each([
  ['a row was removed', [[row(1), row(2)], [row(4)]], [4, 3]],
  [
    'a row moved',
    [
      [row(1), row(2)],
      [row(2), row(4)],
    ],
    [4, 4],
  ],
])(
  'when %s between pages, the row that was skipped is not deleted',
  async (_, pages, itemCounts) => {
    const skipped = {
      shelf: 'ratings',
      id: '3',
      entry: aRating(aMovie(3), 7),
      origin: { actedAt: 0 },
    };
    const reading = await readRatings(pages, itemCounts);

    const changed = reconcile({
      reading,
      stored: [skipped],
      doubts: [],
      now: Date.now(),
    });

    expect(changed.map(({ id }) => id)).toEqual(['1', '2', '4']);
  },
);

test.each([
  [
    { rating: 0, state: 'rotten' },
    { value: 0, votes: null },
  ],
  [{ rating: 0, state: null }, null],
  [null, null],
])('the critics’ block %j is the score %j', (rotten_tomatoes, score) => {
  expect(
    scoresReplySchema.parse({ rotten_tomatoes }).scores.criticsAgg,
  ).toEqual(score);
});
