import type { CustomList } from '../../../contract/library';
import type { Clock } from '../clock';
import type { LibraryReader } from '../sources/trakt/libraryReader';
import type { LibraryWriter } from '../sources/trakt/libraryWriter';
import type { DraftRow, LibraryCopy, SyncState } from './libraryCopy';

/** What the steps of one `syncAccount` call share. */
export interface SyncRun {
  reader: LibraryReader;
  writer: LibraryWriter;
  copy: LibraryCopy;
  clock: Clock;
  /** As last saved. Only `saveState` changes it. */
  state: SyncState;
}

export async function saveState(
  run: SyncRun,
  update: Partial<SyncState>,
): Promise<void> {
  const state = { ...run.state, ...update };
  await run.copy.saveState(state);
  run.state = state;
}

async function removalsOfItemsIn(
  run: SyncRun,
  list: DraftRow,
): Promise<DraftRow[]> {
  const items = await run.copy.readShelf(list.id);
  return items.filter(row => row.entry).map(row => ({ ...row, entry: null }));
}

/**
 * Publishes rows under the next revision. The rows go first and the state
 * last, so a step that dies halfway is simply done again by the next run.
 */
export async function commit(
  run: SyncRun,
  rows: DraftRow[],
  update: Partial<SyncState> = {},
): Promise<void> {
  const removedItems = await Promise.all(
    rows
      .filter(row => row.shelf === 'lists' && !row.entry)
      .map(list => removalsOfItemsIn(run, list)),
  );
  const revision = run.state.revision + 1;
  await run.copy.saveRows(
    [...removedItems.flat(), ...rows].map(row => ({ ...row, revision })),
  );
  await saveState(run, { ...update, revision });
}

export async function readCustomLists(run: SyncRun): Promise<CustomList[]> {
  const rows = await run.copy.readShelf('lists');
  return rows.map(row => row.entry).filter(entry => entry?.kind === 'list');
}
