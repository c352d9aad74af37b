import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Address, addressOf } from '../../contract/library';
import {
  type Shelves,
  type ShelfUpdate,
  withUpdates,
} from '../modules/library/shelves';
import {
  type QueuedChange,
  queuedChangeSchema,
} from '../modules/sync/queuedChange';
import type { Storage } from '../services/storage';
import { openFolder } from './folder';
import { loadShelves, saveUpdates } from './savedShelves';

/** The changes that have not reached Trakt: the latest one for each address. */
interface QueueState {
  /** Whose queue is open. Other accounts' queues stay in storage, untouched. */
  uid: string | null;
  shelves: Shelves<QueuedChange>;
  open(uid: string): void;
  close(): void;
  put(changes: QueuedChange[]): void;
  drop(changes: QueuedChange[]): void;
}

export type QueueStore = StoreApi<QueueState>;

function addressOfQueued({ change }: QueuedChange): Address {
  return addressOf(change.entry);
}

export function createQueueStore(storage: Storage): QueueStore {
  return createStore<QueueState>((set, get) => {
    function update(updates: ShelfUpdate<QueuedChange>[]): void {
      const { uid, shelves } = get();
      if (uid && updates.length > 0) {
        saveUpdates(openFolder(storage, `queue/${uid}`), updates);
        set({ shelves: withUpdates(shelves, updates) });
      }
    }

    return {
      uid: null,
      shelves: new Map(),
      open(uid) {
        const folder = openFolder(storage, `queue/${uid}`);
        const { shelves } = loadShelves(
          folder,
          queuedChangeSchema,
          addressOfQueued,
        );
        set({ uid, shelves });
      },
      close: () => set({ uid: null, shelves: new Map() }),
      put: changes =>
        update(changes.map(value => ({ ...addressOfQueued(value), value }))),
      drop: changes =>
        update(
          changes.map(queued => ({ ...addressOfQueued(queued), value: null })),
        ),
    };
  });
}
