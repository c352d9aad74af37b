import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Profile } from '../../contract/account';
import type { Failure } from '../../contract/failure';
import type { Storage } from '../services/storage';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { createQueueStore, type QueueStore } from './queueStore';
import { createSavedState, type SavedState } from './savedState';

interface SyncStatus {
  /** Why sync has stopped trying by itself, until it next succeeds. */
  problem: Failure | null;
  /** How much of the library the first sync has brought to the phone. */
  progress: { done: number; total: number } | null;
}

/** A passing message at the foot of the screen. */
export interface Notice {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface Stores extends SavedState {
  library: LibraryStore;
  queue: QueueStore;
  network: StoreApi<{ isOnline: boolean }>;
  /** The account's document in Firestore, while the phone is listening to it. */
  remote: StoreApi<{ profile: Profile | null }>;
  syncStatus: StoreApi<SyncStatus>;
  notice: StoreApi<{ current: Notice | null }>;
  /** A tap on the weekly notification waits here until navigation is ready. */
  reminderTap: StoreApi<{ isWaiting: boolean }>;
}

export function createStores(storage: Storage): Stores {
  const saved = createSavedState(storage);
  const library = createLibraryStore(storage);
  const queue = createQueueStore(storage);

  const { account } = saved.session.getState();
  if (account) {
    queue.getState().open(account.uid);
  } else {
    // Finishes an unlink that the app was closed in the middle of.
    library.getState().erase();
  }

  return {
    ...saved,
    library,
    queue,
    network: createStore<{ isOnline: boolean }>(() => ({ isOnline: true })),
    remote: createStore<{ profile: Profile | null }>(() => ({ profile: null })),
    syncStatus: createStore<SyncStatus>(() => ({
      problem: null,
      progress: null,
    })),
    notice: createStore<{ current: Notice | null }>(() => ({ current: null })),
    reminderTap: createStore<{ isWaiting: boolean }>(() => ({
      isWaiting: false,
    })),
  };
}
