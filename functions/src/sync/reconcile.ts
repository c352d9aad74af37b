import { isDeepStrictEqual } from 'node:util';
import {
  addressOf,
  type CustomList,
  type Entry,
} from '../../../contract/library';
import { MINUTE } from '../../../contract/time';
import type { Reading } from '../sources/trakt/allPages';
import type { Stamped } from '../sources/trakt/libraryReader';
import {
  type Doubt,
  type DraftRow,
  type Origin,
  type StoredRow,
  valueOf,
} from './libraryCopy';

/** Trakt stamps some of our writes on arrival, at most this long after. */
const ARRIVAL_WINDOW_MS = MINUTE;

interface Comparison {
  reading: Reading<Stamped<Entry>>;
  stored: StoredRow[];
  doubts: Doubt[];
  now: number;
}

/** Whether what Trakt holds is a write we know of, and not a newer action. */
function isKnownWrite(
  found: Stamped<Entry>,
  value: string | null,
  origin: Origin,
): boolean {
  // A list's stamp also moves with its items, so it proves nothing.
  const isRedone =
    found.entry.kind !== 'list' &&
    found.stampedAt > origin.arrivedAt + ARRIVAL_WINDOW_MS;
  return valueOf(found.entry) === value && !isRedone;
}

function originOf(
  found: Stamped<Entry>,
  row: StoredRow | undefined,
  doubt: Doubt | undefined,
  now: number,
): Origin {
  if (row && isKnownWrite(found, valueOf(row.entry), row.origin)) {
    return row.origin;
  }
  if (doubt && isKnownWrite(found, doubt.value, doubt.origin)) {
    return doubt.origin;
  }
  // Other apps can put any date on a write, but it came after the one that it
  // replaced and before now.
  const earliest = row?.origin.actedAt ?? 0;
  return {
    actedAt: Math.min(Math.max(found.stampedAt, earliest), now),
    arrivedAt: found.stampedAt,
    author: null,
    playAddedBy: null,
  };
}

/** Community scores drift daily, which is not worth rewriting a library for. */
function comparable(entry: Entry | null): unknown {
  return entry && entry.kind !== 'list'
    ? { ...entry, movie: { ...entry.movie, score: null } }
    : entry;
}

function isSameRow(a: DraftRow, b: DraftRow): boolean {
  return (
    a.origin === b.origin &&
    isDeepStrictEqual(comparable(a.entry), comparable(b.entry))
  );
}

/** The rows to write so that our copy of one shelf matches Trakt's. */
export function reconcile({
  reading,
  stored,
  doubts,
  now,
}: Comparison): DraftRow[] {
  const unmatched = new Map(stored.map(row => [row.id, row]));
  const doubtById = new Map(doubts.map(doubt => [doubt.id, doubt]));
  const changed: DraftRow[] = [];

  for (const found of reading.rows) {
    const address = addressOf(found.entry);
    const row = unmatched.get(address.id);
    unmatched.delete(address.id);
    const origin = originOf(found, row, doubtById.get(address.id), now);
    const draft = { ...address, entry: found.entry, origin };
    if (!row || !isSameRow(row, draft)) {
      changed.push(draft);
    }
  }

  if (!reading.isWhole) {
    return changed;
  }
  // Trakt does not date a removal, so it keeps the origin of what it removed.
  const removed = [...unmatched.values()].filter(row => row.entry);
  return [...changed, ...removed.map(row => ({ ...row, entry: null }))];
}

/**
 * Gives each list from Trakt the id that phones know it by. That includes one
 * whose creation is in doubt, which would otherwise be created a second time.
 */
export function withOurListIds(
  found: Stamped<CustomList>[],
  known: CustomList[],
  doubts: Doubt[],
): Stamped<CustomList>[] {
  const idByRemoteId = new Map(known.map(list => [list.remoteId, list.id]));

  for (const doubt of doubts.filter(({ shelf }) => shelf === 'lists')) {
    const created = found.find(
      ({ entry }) =>
        !idByRemoteId.has(entry.remoteId) && valueOf(entry) === doubt.value,
    );
    if (created && !known.some(list => list.id === doubt.id)) {
      idByRemoteId.set(created.entry.remoteId, doubt.id);
    }
  }

  return found.map(({ entry, stampedAt }) => ({
    entry: { ...entry, id: idByRemoteId.get(entry.remoteId) ?? entry.id },
    stampedAt,
  }));
}
