import { useMemo } from 'react';
import { useStore } from 'zustand';
import type {
  CustomList,
  Entry,
  ListItem,
  Rating,
  Shelf,
} from '../../../contract/library';
import {
  countShelf,
  overlay,
  overlayShelf,
  type Shown,
} from '../../modules/library/overlay';
import { findOn } from '../../modules/library/shelves';
import type { QueuedChange } from '../../modules/sync/queuedChange';
import { useRuntime } from '../useRuntime';
import { useUnhurried } from '../useUnhurried';

/** An entry's kind decides its shelf, so a shelf's name tells what is on it. */
type EntryOn<Name extends Shelf> = Name extends 'ratings'
  ? Rating
  : Name extends 'lists'
    ? CustomList
    : ListItem;

function useLayers(shelf: Shelf): {
  confirmed?: ReadonlyMap<string, Entry>;
  queued?: ReadonlyMap<string, QueuedChange>;
} {
  const { library, queue } = useRuntime().stores;
  const confirmed = useStore(library, state => state.shelves.get(shelf));
  const queued = useStore(queue, state => state.shelves.get(shelf));
  return useMemo(() => ({ confirmed, queued }), [confirmed, queued]);
}

/** A whole shelf takes time to arrange, so no tap is made to wait for it. */
export function useShelf<Name extends Shelf>(
  shelf: Name,
): Shown<EntryOn<Name>>[] {
  const layers = useLayers(shelf);
  const { confirmed, queued } = useUnhurried(layers);
  const shown = useMemo(
    () => overlayShelf(confirmed, queued),
    [confirmed, queued],
  );
  return shown as Shown<EntryOn<Name>>[];
}

export function useShelfCount(shelf: Shelf): number {
  const { confirmed, queued } = useLayers(shelf);
  return countShelf(confirmed, queued);
}

export function useEntry<Name extends Shelf>(
  shelf: Name,
  id: string,
): Shown<EntryOn<Name>> | undefined {
  const { library, queue } = useRuntime().stores;
  const confirmed = useStore(library, state =>
    findOn(state.shelves, { shelf, id }),
  );
  const queued = useStore(queue, state => findOn(state.shelves, { shelf, id }));
  return overlay(confirmed, queued) as Shown<EntryOn<Name>> | undefined;
}
