import { isCustomListId, type Shelf } from '../../../contract/library';
import { MINUTE } from '../../../contract/time';
import type { SyncState } from './libraryCopy';
import type { ReceivedChange } from './receiveChanges';

/** Whether a shelf that bears this stamp on Trakt must be read. */
export type IsDue = (shelf: Shelf, stamp: number) => boolean;

/** The shelves that a change depends on, and whose stamps it may move. */
export function shelvesTouchedBy({ address }: ReceivedChange): Shelf[] {
  if (isCustomListId(address.shelf)) {
    return [address.shelf, 'lists'];
  }
  if (address.shelf === 'lists') {
    return [address.id, 'lists'];
  }
  return address.shelf === 'watched'
    ? ['watched', 'watchlist']
    : [address.shelf];
}

/** A run of fresh taps can do without what an unsure stamp hides. These cannot. */
function needsCertainty(change: ReceivedChange, unsureAt: number): boolean {
  const deletesPlays =
    change.action === 'remove' && change.address.shelf === 'watched';
  return deletesPlays || change.tappedAt < unsureAt - MINUTE;
}

/**
 * A sync with nothing to send looks at every shelf. One with changes looks only
 * at theirs, so that a slow or broken shelf cannot hold up a rating.
 */
export function dueShelves(state: SyncState, changes: ReceivedChange[]): IsDue {
  return (shelf, stamp) => {
    const hasMoved = state.stamps[shelf] !== stamp;
    const unsureAt = state.unsureAt[shelf];
    if (changes.length === 0) {
      return hasMoved || unsureAt !== undefined;
    }
    return [...changes, ...state.relistings]
      .filter(change => shelvesTouchedBy(change).includes(shelf))
      .some(
        change => hasMoved || (unsureAt && needsCertainty(change, unsureAt)),
      );
  };
}
