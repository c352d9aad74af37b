import { groupBy } from '../../../contract/collections';
import { isCustomListId, keyOf, type Shelf } from '../../../contract/library';
import type { ReceivedChange } from './receiveChanges';

/** Changes that share one write to Trakt: one shelf and one action. */
export type Group = [ReceivedChange, ...ReceivedChange[]];

/**
 * Plays lead: a rating needs one, and a play takes its film off the watchlist.
 * Lists precede their items, and removals make room for additions.
 */
const STEP_ORDER = [
  'save watched',
  'remove ratings',
  'save ratings',
  'remove watchlist',
  'save watchlist',
  'remove watched',
  'remove collection',
  'save collection',
  'remove lists',
  'save lists',
  'create lists',
  'remove items',
  'save items',
];

function stepOf({ action, address, entry }: ReceivedChange): number {
  const isNewList =
    action === 'save' && entry.kind === 'list' && !entry.remoteId;
  const shelf: Shelf = isCustomListId(address.shelf) ? 'items' : address.shelf;
  return STEP_ORDER.indexOf(`${isNewList ? 'create' : action} ${shelf}`);
}

/** Trakt takes any number of movies in a write, but only one list. */
function writeOf({ action, address }: ReceivedChange): string {
  return address.shelf === 'lists'
    ? keyOf(address)
    : `${action} ${address.shelf}`;
}

export function groupChanges(changes: ReceivedChange[]): Group[] {
  const ordered = changes.toSorted((a, b) => stepOf(a) - stepOf(b));
  return [...groupBy(ordered, writeOf).values()] as Group[];
}
