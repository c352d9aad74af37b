import type { BuiltInList } from '../../../contract/library';
import type { IconName } from '../../theme';

export type BuiltInShelf = BuiltInList | 'ratings';

export const SHELF_ICONS: Record<
  BuiltInShelf,
  { on: IconName; off: IconName }
> = {
  watchlist: { on: 'bookmark', off: 'bookmark-outline' },
  watched: { on: 'eye-check', off: 'eye-outline' },
  collection: { on: 'archive', off: 'archive-outline' },
  ratings: { on: 'star', off: 'star-outline' },
};
