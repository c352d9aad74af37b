import type { z } from 'zod';
import { type Address, keyOf } from '../../contract/library';
import {
  type Shelves,
  type ShelfUpdate,
  withUpdates,
} from '../modules/library/shelves';
import type { Folder } from './folder';

// Each value has a key of its own. Saving one costs the same however many there
// are, and one that is unreadable takes no other with it.

export function loadShelves<T>(
  folder: Folder,
  schema: z.ZodType<T>,
  addressOf: (value: T) => Address,
): { shelves: Shelves<T>; unreadable: string[] } {
  const updates: ShelfUpdate<T>[] = [];
  const unreadable: string[] = [];
  for (const name of folder.names()) {
    const value = folder.read(name, schema);
    if (value === undefined) {
      unreadable.push(name);
    } else {
      updates.push({ ...addressOf(value), value });
    }
  }
  return { shelves: withUpdates(new Map(), updates), unreadable };
}

export function saveUpdates<T>(
  folder: Folder,
  updates: ShelfUpdate<T>[],
): void {
  for (const update of updates) {
    if (update.value === null) {
      folder.remove(keyOf(update));
    } else {
      folder.write(keyOf(update), update.value);
    }
  }
}
