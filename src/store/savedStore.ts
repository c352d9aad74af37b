import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../services/storage';
import { openFolder } from './folder';

/** A small store that is saved whole on each change, and ready before the first render. */
export function createSavedStore<State extends object>(
  storage: Storage,
  name: string,
  schema: z.ZodType<State>,
  initial: NoInfer<State>,
): StoreApi<State> {
  const folder = openFolder(storage, 'state');
  const store = createStore<State>(() => folder.read(name, schema) ?? initial);
  store.subscribe(state => folder.write(name, state));
  return store;
}
