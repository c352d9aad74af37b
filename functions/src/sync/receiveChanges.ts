import { type Address, addressOf, type Entry } from '../../../contract/library';
import type { Change, SyncRequest } from '../../../contract/sync';
import { SECOND } from '../../../contract/time';

/** A smaller gap is the request's journey or a cold start, not a wrong clock. */
const LONGEST_JOURNEY_MS = 15 * SECOND;

/** A change whose times are by the server's clock. */
export interface ReceivedChange extends Change {
  address: Address;
  installationId: string;
}

export function addsPlay({ action, address }: ReceivedChange): boolean {
  return action === 'save' && address.shelf === 'watched';
}

export function deletesList({ action, address }: ReceivedChange): boolean {
  return action === 'remove' && address.shelf === 'lists';
}

function withDate(entry: Entry, correct: (date: number) => number): Entry {
  switch (entry.kind) {
    case 'rating':
      return { ...entry, ratedAt: correct(entry.ratedAt) };
    case 'item':
      return { ...entry, addedAt: entry.addedAt && correct(entry.addedAt) };
    case 'list':
      return entry;
  }
}

/** Corrects the phone's clock by the time at which it says it sent the batch. */
export function receiveChanges(
  { changes, sentAt, installationId }: SyncRequest,
  now: number,
): ReceivedChange[] {
  const gap = now - sentAt;
  const clockError = gap >= 0 && gap < LONGEST_JOURNEY_MS ? 0 : gap;
  const inThePast = (date: number): number => Math.max(0, Math.min(date, now));

  return changes.map(change => {
    const tappedAt = inThePast(change.tappedAt + clockError);
    // Any other date is an older one that Undo is putting back.
    const entry = withDate(change.entry, date =>
      date === change.tappedAt ? tappedAt : inThePast(date),
    );
    const address = addressOf(entry);
    return { ...change, entry, tappedAt, address, installationId };
  });
}
