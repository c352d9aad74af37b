/** The item at a position, starting over when the list runs out. */
export function cycle<T>(items: readonly T[], position: number): T {
  const item = items[position % items.length];
  if (item === undefined) {
    throw new RangeError(`No item at position ${position}`);
  }
  return item;
}
