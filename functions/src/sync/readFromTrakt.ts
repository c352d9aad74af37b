import {
  BUILT_IN_LISTS,
  type Entry,
  type Shelf,
} from '../../../contract/library';
import { SECOND } from '../../../contract/time';
import type { Reading } from '../sources/trakt/allPages';
import type { Stamped } from '../sources/trakt/libraryReader';
import { dueShelves, type IsDue } from './dueShelves';
import type { DraftRow, SyncState } from './libraryCopy';
import type { ReceivedChange } from './receiveChanges';
import { reconcile, withOurListIds } from './reconcile';
import { commit, readCustomLists, saveState, type SyncRun } from './syncRun';

/** Stamps count whole seconds, so a write can still land under one this young. */
const STAMP_SETTLES_MS = 2 * SECOND;

/** Records a finished read of a shelf that bore `stamp`. */
function markRead(
  { state, clock }: SyncRun,
  shelf: Shelf,
  stamp: number,
  isSure: boolean,
): Partial<SyncState> {
  const unsureAt = { ...state.unsureAt, [shelf]: clock.now() };
  if (isSure) {
    delete unsureAt[shelf];
  }
  return { stamps: { ...state.stamps, [shelf]: stamp }, unsureAt };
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
  const update = markRead(run, shelf, stamp, wasSettled && reading.isWhole);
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

  // This stamp covers every list's items too, and a batch reads only its own lists.
  const { stamps, unsureAt } = run.state;
  const isSure =
    wasSettled &&
    lists.every(
      ({ entry, stampedAt }) =>
        stamps[entry.id] === stampedAt && !unsureAt[entry.id],
    );
  await saveState(run, markRead(run, 'lists', stamp, isSure));
}

/** Asks Trakt what changed, and brings the shelves that matter into our copy. */
export async function readFromTrakt(
  run: SyncRun,
  changes: ReceivedChange[],
): Promise<void> {
  const stamps = await run.reader.stamps();
  const isDue = dueShelves(run.state, changes);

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
