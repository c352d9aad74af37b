import type { Address, Shelf } from '../../../contract/library';

/** Values by shelf and then by id. A shelf that is not touched keeps its identity. */
export type Shelves<T> = ReadonlyMap<Shelf, ReadonlyMap<string, T>>;

/** A null value removes what is at the address. */
export interface ShelfUpdate<T> extends Address {
  value: T | null;
}

export function findOn<T>(
  shelves: Shelves<T>,
  { shelf, id }: Address,
): T | undefined {
  return shelves.get(shelf)?.get(id);
}

export function everythingOn<T>(shelves: Shelves<T>): T[] {
  return [...shelves.values()].flatMap(shelf => [...shelf.values()]);
}

export function withUpdates<T>(
  shelves: Shelves<T>,
  updates: ShelfUpdate<T>[],
): Shelves<T> {
  const touched = new Map<Shelf, Map<string, T>>();
  for (const { shelf, id, value } of updates) {
    const values = touched.get(shelf) ?? new Map(shelves.get(shelf));
    touched.set(shelf, values);
    if (value === null) {
      values.delete(id);
    } else {
      values.set(id, value);
    }
  }
  return new Map([...shelves, ...touched]);
}
