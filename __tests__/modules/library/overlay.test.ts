import {
  countShelf,
  overlay,
  overlayShelf,
} from '../../../src/modules/library/overlay';
import { aChange, aMovie, aRating } from '../../../test/builders';

const six = aRating(aMovie(1), 6);
const nine = aRating(aMovie(1), 9);
const queued = (action, attempts) => ({
  change: aChange(nine, { action }),
  attempts,
  failure: null,
});

describe.each([
  ['a confirmed entry', six, undefined, { entry: six, syncState: 'synced' }],
  [
    'a new entry',
    undefined,
    queued('save', 0),
    { entry: nine, syncState: 'pending' },
  ],
  [
    'a change tried twice',
    six,
    queued('save', 2),
    { entry: nine, syncState: 'pending' },
  ],
  [
    'a change tried three times',
    six,
    queued('save', 3),
    { entry: nine, syncState: 'failed' },
  ],
  ['a pending removal', six, queued('remove', 0), undefined],
  [
    'a failed removal',
    six,
    queued('remove', 3),
    { entry: six, syncState: 'failed' },
  ],
])('%s', (_, confirmed, change, shown) => {
  test('is shown as it should be', () => {
    expect(overlay(confirmed, change)).toEqual(shown);
  });

  test('is counted as it is shown', () => {
    const layers = [confirmed, change].map(
      value => new Map(value ? [['1', value]] : []),
    );

    expect(countShelf(...layers)).toBe(overlayShelf(...layers).length);
  });
});
