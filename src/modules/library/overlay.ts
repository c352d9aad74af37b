import type { Entry } from '../../../contract/library';
import { hasFailed, type QueuedChange } from '../sync/queuedChange';

export type SyncState = 'pending' | 'synced' | 'failed';

/** An entry as the screens show it. */
export interface Shown<T extends Entry = Entry> {
  entry: T;
  syncState: SyncState;
}

/** Lays a queued change over what the server has confirmed at its address. */
export function overlay(
  confirmed: Entry | undefined,
  queued: QueuedChange | undefined,
): Shown | undefined {
  if (!queued) {
    return confirmed && { entry: confirmed, syncState: 'synced' };
  }
  const syncState = hasFailed(queued) ? 'failed' : 'pending';
  if (queued.change.action === 'save') {
    return { entry: queued.change.entry, syncState };
  }
  // A removal that failed comes back into view: Trakt still has the entry.
  return confirmed && syncState === 'failed'
    ? { entry: confirmed, syncState }
    : undefined;
}

export function overlayShelf(
  confirmed: ReadonlyMap<string, Entry> = new Map(),
  queued: ReadonlyMap<string, QueuedChange> = new Map(),
): Shown[] {
  const newIds = [...queued.keys()].filter(id => !confirmed.has(id));
  return [...confirmed.keys(), ...newIds]
    .map(id => overlay(confirmed.get(id), queued.get(id)))
    .filter(shown => shown !== undefined);
}

/** The length of `overlayShelf`, at a cost that does not grow with the library. */
export function countShelf(
  confirmed: ReadonlyMap<string, Entry> = new Map(),
  queued: ReadonlyMap<string, QueuedChange> = new Map(),
): number {
  let count = confirmed.size;
  for (const [id, change] of queued) {
    const isShown = overlay(confirmed.get(id), change) !== undefined;
    count += Number(isShown) - Number(confirmed.has(id));
  }
  return count;
}
