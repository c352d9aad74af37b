import type { LibraryCopy } from './libraryCopy';
import type { ReceivedChange } from './receiveChanges';

/** Lower than any tap's, so a phone takes the row and settles no change by it. */
const NO_TAP = 0;

/**
 * A play takes its film off Trakt's watchlist, so phones queue an addition after
 * it. This covers an entry that the phone has not seen yet, as in its first sync.
 */
export async function relistingsAfterPlays(
  copy: LibraryCopy,
  changes: ReceivedChange[],
): Promise<ReceivedChange[]> {
  const plays = new Map(
    changes
      .filter(
        ({ action, address }) =>
          action === 'save' && address.shelf === 'watched',
      )
      .map(play => [play.address.id, play]),
  );
  for (const { address } of changes) {
    if (address.shelf === 'watchlist') {
      plays.delete(address.id);
    }
  }

  const listed = await copy.findRows(
    [...plays.keys()].map(id => ({ shelf: 'watchlist', id })),
  );
  return listed.flatMap(({ shelf, id, entry }) => {
    const play = plays.get(id);
    return play && entry
      ? { ...play, entry, address: { shelf, id }, sequence: NO_TAP }
      : [];
  });
}
