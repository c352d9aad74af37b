import uuid from 'react-native-uuid';
import {
  type Address,
  addressOf,
  type CustomList,
  customListId,
  type Entry,
  type ListFields,
  type ListItem,
  type MovieEntry,
} from '../../../contract/library';
import { type MovieSummary, movieSummarySchema } from '../../../contract/movie';
import type { Change } from '../../../contract/sync';
import { overlay, type Shown } from '../../modules/library/overlay';
import { everythingOn, findOn } from '../../modules/library/shelves';
import {
  hasFailed,
  isRefused,
  type QueuedChange,
} from '../../modules/sync/queuedChange';
import type { Clock } from '../../services/clock';
import type { Stores } from '../../store/stores';

/** When a film was seen. Trakt can record a play without a date. */
export type WatchDate = 'now' | 'unknown';

/** Everything a user can do to their library. Each is saved before it returns. */
export interface LibraryActions {
  find(address: Address): Shown | undefined;
  rate(movie: MovieSummary, score: number): void;
  addTo(listId: string, movie: MovieSummary): void;
  markWatched(movie: MovieSummary, date: WatchDate): void;
  /** Creates a list, or changes `existing`. Returns the list's id. */
  saveList(fields: ListFields, existing?: CustomList): string;
  remove(entry: Entry): void;
  /** Undoes a removal, keeping the entry's date. */
  restore(entry: MovieEntry): void;
  retry(changes: QueuedChange[]): void;
  /** Retries what failed for a reason that may have passed. */
  retryPassingFailures(): void;
  /** Returns a function that undoes it. */
  discard(queued: QueuedChange): () => void;
}

export function createLibraryActions(
  { library, queue }: Pick<Stores, 'library' | 'queue'>,
  clock: Clock,
  nextSequence: () => number,
): LibraryActions {
  function find(address: Address): Shown | undefined {
    return overlay(
      findOn(library.getState().shelves, address),
      findOn(queue.getState().shelves, address),
    );
  }

  function enqueue(
    action: Change['action'],
    entry: Entry,
    tappedAt: number,
  ): void {
    const seenRevision = library.getState().revision;
    const change = {
      action,
      entry,
      tappedAt,
      seenRevision,
      sequence: nextSequence(),
    };
    queue.getState().put([{ change, attempts: 0, failure: null }]);
  }

  function saveItem(
    listId: string,
    movie: MovieSummary,
    date: WatchDate,
  ): void {
    const now = clock.now();
    const confirmed = findOn(library.getState().shelves, {
      shelf: listId,
      id: movie.id,
    });
    const item: ListItem = {
      kind: 'item',
      listId,
      movie: summaryOf(movie),
      addedAt: date === 'now' ? now : null,
      plays: confirmed?.kind === 'item' ? confirmed.plays : 0,
    };
    enqueue('save', item, now);
  }

  /** Changes to the items of a list that is gone could only fail. */
  function dropOrphanedItems(entry: Entry): QueuedChange[] {
    if (entry.kind !== 'list' || find(addressOf(entry))) {
      return [];
    }
    const items = [...(queue.getState().shelves.get(entry.id)?.values() ?? [])];
    queue.getState().drop(items);
    return items;
  }

  function retry(changes: QueuedChange[]): void {
    queue
      .getState()
      .put(
        changes.map(({ change }) => ({ change, attempts: 0, failure: null })),
      );
  }

  return {
    find,
    rate(movie, score) {
      const ratedAt = clock.now();
      enqueue(
        'save',
        { kind: 'rating', movie: summaryOf(movie), score, ratedAt },
        ratedAt,
      );
    },
    addTo: (listId, movie) => saveItem(listId, movie, 'now'),
    markWatched: (movie, date) => saveItem('watched', movie, date),
    saveList(fields, existing) {
      const now = clock.now();
      const list = existing ?? {
        id: customListId(uuid.v4()),
        remoteId: null,
        createdAt: now,
      };
      enqueue('save', { ...list, ...fields, kind: 'list' }, now);
      return list.id;
    },
    remove(entry) {
      enqueue('remove', entry, clock.now());
      dropOrphanedItems(entry);
    },
    restore: entry => enqueue('save', entry, clock.now()),
    retry,
    retryPassingFailures: () =>
      retry(
        everythingOn(queue.getState().shelves).filter(
          queued => hasFailed(queued) && !isRefused(queued),
        ),
      ),
    discard(queued) {
      queue.getState().drop([queued]);
      const dropped = [queued, ...dropOrphanedItems(queued.change.entry)];
      // A newer tap on the same thing stays.
      return () =>
        retry(
          dropped.filter(
            ({ change }) =>
              !findOn(queue.getState().shelves, addressOf(change.entry)),
          ),
        );
    },
  };
}

/** Details hands over a whole movie, of which a library keeps the summary. */
function summaryOf(movie: MovieSummary): MovieSummary {
  return movieSummarySchema.parse(movie);
}
