import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  addressOf,
  type Entry,
  entrySchema,
  type Row,
} from '../../contract/library';
import { type Shelves, withUpdates } from '../modules/library/shelves';
import type { Storage } from '../services/storage';
import { openFolder } from './folder';
import { loadShelves, saveUpdates } from './savedShelves';

/** The linked account's library, as the server last confirmed it. */
interface LibraryState {
  shelves: Shelves<Entry>;
  /** Every row up to this revision is here. 0 until the first sync ends. */
  revision: number;
  applyRows(rows: Row[]): void;
  reachRevision(revision: number): void;
  erase(): void;
}

export type LibraryStore = StoreApi<LibraryState>;

export function createLibraryStore(storage: Storage): LibraryStore {
  const entries = openFolder(storage, 'library');
  const state = openFolder(storage, 'state');

  const { shelves, unreadable } = loadShelves(entries, entrySchema, addressOf);
  if (unreadable.length > 0) {
    // The server still has them, and reading from the start brings them back.
    state.write('revision', 0);
    unreadable.forEach(entries.remove);
  }

  return createStore<LibraryState>((set, get) => ({
    shelves,
    revision: state.read('revision', z.number()) ?? 0,

    applyRows(rows) {
      const updates = rows.map(({ shelf, id, entry }) => ({
        shelf,
        id,
        value: entry,
      }));
      saveUpdates(entries, updates);
      set({ shelves: withUpdates(get().shelves, updates) });
    },

    reachRevision(revision) {
      state.write('revision', revision);
      set({ revision });
    },

    erase() {
      get().reachRevision(0);
      entries.names().forEach(entries.remove);
      set({ shelves: new Map() });
    },
  }));
}
