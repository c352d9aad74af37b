import type { StoreApi } from 'zustand/vanilla';
import type { Stop } from '../services/clock';

/** Calls `listener` whenever one part of a store changes. */
export function watch<State, Part>(
  store: StoreApi<State>,
  select: (state: State) => Part,
  listener: (part: Part) => void,
): Stop {
  return store.subscribe((state, previous) => {
    if (select(state) !== select(previous)) {
      listener(select(state));
    }
  });
}

export function stopAll(...stops: Stop[]): Stop {
  return () => stops.forEach(stop => stop());
}
