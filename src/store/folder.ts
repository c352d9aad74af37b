import type { z } from 'zod';
import type { Storage } from '../services/storage';

/** Starts every key that we store. docs/data.md says how to move past it. */
const FORMAT_VERSION = 'v1';

/** JSON values under one key prefix. */
export interface Folder {
  /** Undefined when the value is absent or unreadable. */
  read<T>(name: string, schema: z.ZodType<T>): T | undefined;
  write(name: string, value: unknown): void;
  remove(name: string): void;
  names(): string[];
}

export function openFolder(storage: Storage, path: string): Folder {
  const prefix = `${FORMAT_VERSION}/${path}/`;
  return {
    read(name, schema) {
      try {
        return schema.parse(JSON.parse(storage.getString(prefix + name) ?? ''));
      } catch {
        return undefined;
      }
    },
    write: (name, value) => storage.set(prefix + name, JSON.stringify(value)),
    remove: name => storage.remove(prefix + name),
    names: () =>
      storage
        .getAllKeys()
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
