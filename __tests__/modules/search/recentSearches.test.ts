import { withSearch } from '../../../src/modules/search/recentSearches';

test('a repeated search moves to the top', () => {
  expect(withSearch(['fargo', 'heat'], 'heat')).toEqual(['heat', 'fargo']);
});

test('a finished search replaces the half-typed one before it', () => {
  expect(withSearch(['far', 'heat'], 'fargo')).toEqual(['fargo', 'heat']);
});
