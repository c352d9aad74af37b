import {
  BUILT_IN_LISTS,
  type Entry,
  type Shelf,
} from '../../../contract/library';
import { SECOND } from '../../../contract/time';
import type { Reading } from '../sources/trakt/allPages';
import type { Stamped } from '../sources/trakt/libraryReader';
import type { DraftRow, SyncState } from './libraryCopy';
import type { ReceivedChange } from './receiveChanges';
import { reconcile, withOurListIds } from './reconcile';
import { commit, readCustomLists, saveState, type SyncRun } from './syncRun';

/** Stamps count whole seconds, so a write can still land under one this young. */
const STAMP_SETTLES_MS = 2 * SECOND;

type IsDue = (shelf: Shelf, stamp: number) => boolean;

/** Records a finished read of a shelf that bore `stamp`. */
function markRead(
  { stamps, unsure }: SyncState,
  shelf: Shelf,
  stamp: number,
  isSure: boolean,
): Partial<SyncState> {
  const others = unsure.filter(other => other !== shelf);
  return {
    stamps: { ...stamps, [shelf]: stamp },
    unsure: isSure ? others : [...others, shelf],
  };
}

function isSettled(run: SyncRun, stamp: number): boolean {
  return run.clock.now() - stamp >= STAMP_SETTLES_MS;
}

async function commitReading(
  run: SyncRun,
  shelf: Shelf,
  reading: Reading<Stamped<Entry>>,
  update: Partial<SyncState> = {},
): Promise<void> {
  const { inDoubt } = run.state;
  const rows: DraftRow[] = reconcile({
    reading,
    stored: await run.copy.readShelf(shelf),
    doubts: inDoubt.filter(doubt => doubt.shelf === shelf),
    now: run.clock.now(),
  });
  const otherDoubts = inDoubt.filter(doubt => doubt.shelf !== shelf);
  await commit(run, rows, { ...update, inDoubt: otherDoubts });
}

async function readShelf(
  run: SyncRun,
  shelf: Shelf,
  stamp: number,
  read: () => Promise<Reading<Stamped<Entry>>>,
): Promise<void> {
  const wasSettled = isSettled(run, stamp);
  const reading = await read();
  const update = markRead(
    run.state,
    shelf,
    stamp,
    wasSettled && reading.isWhole,
  );
  await commitReading(run, shelf, reading, update);
}

async function readListsAndTheirItems(
  run: SyncRun,
  stamp: number,
  isDue: IsDue,
): Promise<void> {
  const wasSettled = isSettled(run, stamp);
  const index = await run.reader.customLists();
  const lists = withOurListIds(
    index.rows,
    await readCustomLists(run),
    run.state.inDoubt,
  );
  await commitReading(run, 'lists', { ...index, rows: lists });

  for (const { entry: list, stampedAt } of lists) {
    if (isDue(list.id, stampedAt)) {
      await readShelf(run, list.id, stampedAt, () =>
        run.reader.customListItems(list),
      );
    }
  }

  // This stamp covers the items too, so it is saved after all of them.
  const isSure =
    wasSettled &&
    lists.every(list => !run.state.unsure.includes(list.entry.id));
  await saveState(run, markRead(run.state, 'lists', stamp, isSure));
}

/**
 * Unsure shelves wait for an idle sync, so that a run of taps reads nothing.
 * Deleting plays cannot be undone, so that does not wait.
 */
function shelvesToCheck(
  { unsure }: SyncState,
  changes: ReceivedChange[],
): Shelf[] {
  if (changes.length === 0) {
    return unsure;
  }
  const deletesPlays = changes.some(
    ({ action, address }) => action === 'remove' && address.shelf === 'watched',
  );
  return deletesPlays ? unsure.filter(shelf => shelf === 'watched') : [];
}

/** Asks Trakt what changed, and brings just those shelves into our copy. */
export async function readFromTrakt(
  run: SyncRun,
  changes: ReceivedChange[],
): Promise<void> {
  const stamps = await run.reader.stamps();
  const toCheck = shelvesToCheck(run.state, changes);
  const isDue: IsDue = (shelf, stamp) =>
    run.state.stamps[shelf] !== stamp || toCheck.includes(shelf);

  if (isDue('ratings', stamps.ratings)) {
    await readShelf(run, 'ratings', stamps.ratings, run.reader.ratings);
  }
  for (const list of BUILT_IN_LISTS) {
    if (isDue(list, stamps[list])) {
      await readShelf(run, list, stamps[list], () =>
        run.reader.builtInList(list),
      );
    }
  }
  if (isDue('lists', stamps.lists)) {
    await readListsAndTheirItems(run, stamps.lists, isDue);
  }
}
