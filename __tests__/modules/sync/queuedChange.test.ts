import { nextBatch } from '../../../src/modules/sync/queuedChange';
import { aChange, aMovie, aRating } from '../../../test/builders';

const queued = (entry, sequence, attempts) => ({
  change: aChange(entry, { sequence }),
  attempts,
  failure: null,
});

test('a pending rating brings along its film’s failed play', () => {
  const play = queued(
    { kind: 'item', listId: 'watched', movie: aMovie(1) },
    1,
    3,
  );
  const rating = queued(aRating(aMovie(1), 8), 2, 0);

  expect(nextBatch([rating, play])).toEqual([play, rating]);
});

test('a thousand failed changes do not crowd out a pending one', () => {
  const failed = Array.from({ length: 1000 }, (_, n) =>
    queued(aRating(aMovie(n + 1), 5), n, 3),
  );
  const pending = queued(aRating(aMovie(2000), 8), 2000, 0);

  expect(nextBatch([...failed, pending])).toEqual([pending]);
});
