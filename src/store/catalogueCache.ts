import { z } from 'zod';
import type { Storage } from '../services/storage';
import { openFolder } from './folder';

/** In characters: room for a thousand films and several hundred pages. */
const SIZE_LIMIT = 5_000_000;

/** Each saved reply's key and size, oldest first. */
const indexSchema = z.array(z.tuple([z.string(), z.number()]));

export interface SavedReply<Reply> {
  reply: Reply;
  savedAt: number;
}

/** Movies, sections and searches seen before, for as long as there is room. */
export interface CatalogueCache {
  find<Reply>(
    key: string,
    schema: z.ZodType<Reply>,
  ): SavedReply<Reply> | undefined;
  save(key: string, saved: SavedReply<unknown>): void;
}

export function createCatalogueCache(storage: Storage): CatalogueCache {
  const folder = openFolder(storage, 'catalogue');
  const sizes = new Map(folder.read('index', indexSchema));

  function evictOldest(): void {
    let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    for (const [key, size] of sizes) {
      if (total <= SIZE_LIMIT) {
        return;
      }
      folder.remove(key);
      sizes.delete(key);
      total -= size;
    }
  }

  return {
    find: (key, reply) =>
      folder.read(key, z.object({ reply, savedAt: z.number() })),
    save(key, saved) {
      sizes.delete(key);
      sizes.set(key, JSON.stringify(saved).length);
      folder.write(key, saved);
      evictOldest();
      folder.write('index', [...sizes]);
    },
  };
}
