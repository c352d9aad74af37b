import { FailureError, type Reason } from '../../../contract/failure';
import {
  type CustomList,
  type Entry,
  isCustomListId,
  isListNameTaken,
} from '../../../contract/library';
import type { Group } from './groupChanges';
import type { ReceivedChange } from './receiveChanges';
import { readCustomLists, type SyncRun } from './syncRun';

export interface Written {
  change: ReceivedChange;
  /** What Trakt holds now, unless it refused. */
  entry: Entry | null;
  refusal?: Reason;
}

/** What Trakt will hold at the change's address if it accepts the change. */
export function expectedEntry({ action, entry }: ReceivedChange): Entry | null {
  if (action === 'remove') {
    return null;
  }
  return entry.kind === 'item'
    ? { ...entry, plays: entry.listId === 'watched' ? 1 : 0 }
    : entry;
}

async function writeList(
  run: SyncRun,
  change: ReceivedChange,
  list: CustomList,
): Promise<Written> {
  const lists = await readCustomLists(run);
  const remoteId = lists.find(({ id }) => id === list.id)?.remoteId ?? null;

  if (change.action === 'remove') {
    if (remoteId) {
      await run.writer.deleteList(remoteId);
    }
    return { change, entry: null };
  }
  if (!remoteId && isListNameTaken(list.name, lists)) {
    throw new FailureError('duplicateListName');
  }
  return { change, entry: await run.writer.saveList({ ...list, remoteId }) };
}

async function remoteIdOf(run: SyncRun, listId: string): Promise<string> {
  const [row] = await run.copy.findRows([{ shelf: 'lists', id: listId }]);
  if (row?.entry?.kind !== 'list' || !row.entry.remoteId) {
    throw new FailureError('listMissing');
  }
  return row.entry.remoteId;
}

async function writeMovies(run: SyncRun, group: Group): Promise<Written[]> {
  const [{ action, address }] = group;
  const { shelf } = address;
  const remoteId = isCustomListId(shelf) ? await remoteIdOf(run, shelf) : null;
  const entries = group
    .map(change => change.entry)
    .filter(entry => entry.kind !== 'list');

  const refusals =
    action === 'save'
      ? await run.writer.saveMovies({ shelf, remoteId }, entries)
      : await run.writer.removeMovies({ shelf, remoteId }, entries);

  return group.map(change => ({
    change,
    entry: expectedEntry(change),
    refusal: refusals.get(change.address.id),
  }));
}

/** Makes one write to Trakt. Throws when the write fails as a whole. */
export async function writeGroup(
  run: SyncRun,
  group: Group,
): Promise<Written[]> {
  const [first] = group;
  return first.entry.kind === 'list'
    ? [await writeList(run, first, first.entry)]
    : writeMovies(run, group);
}
