import { type Entry, keyOf } from '../../../contract/library';
import type { Outcome } from '../../../contract/sync';
import type { DraftRow, LibraryCopy, StoredRow } from './libraryCopy';
import { failedWith, settledAs } from './outcomes';
import { deletesList, type ReceivedChange } from './receiveChanges';

export interface Judgement {
  /** Outcomes of the changes that need no write to Trakt. */
  settled: Outcome[];
  /** Rows that Trakt already has as wished, and that now have a later tap. */
  reaffirmed: DraftRow[];
  toSend: ReceivedChange[];
}

/** The later action wins. Clocks decide only when nothing surer can. */
function isLaterThan(change: ReceivedChange, row: StoredRow): boolean {
  if (row.revision <= change.seenRevision) {
    return true;
  }
  const { author, actedAt } = row.origin;
  return author?.installationId === change.installationId
    ? change.sequence > author.sequence
    : change.tappedAt >= actedAt;
}

function playsOf(entry: Entry | null): number {
  return entry?.kind === 'item' ? entry.plays : 0;
}

function deletesUnseenPlays(row: StoredRow, change: ReceivedChange): boolean {
  return (
    change.action === 'remove' &&
    playsOf(row.entry) > playsOf(change.entry) &&
    row.origin.playAddedBy !== change.installationId
  );
}

/**
 * Repeating a write on these shelves does harm: it adds a second play, deletes
 * one that we have not seen yet, or erases a collected copy's details.
 */
function mustNotRepeat(
  change: ReceivedChange,
  standing: Entry | null,
): boolean {
  const isAlreadySo = (change.action === 'save') === (standing !== null);
  return (
    isAlreadySo && ['watched', 'collection'].includes(change.address.shelf)
  );
}

function reaffirm(
  row: StoredRow | undefined,
  change: ReceivedChange,
): DraftRow {
  const { address, tappedAt, installationId, sequence } = change;
  return {
    ...address,
    entry: row?.entry ?? null,
    origin: {
      actedAt: tappedAt,
      arrivedAt: row?.origin.arrivedAt ?? tappedAt,
      author: { installationId, sequence },
      playAddedBy: row?.origin.playAddedBy ?? null,
    },
  };
}

/** Holds each change against our up-to-date copy and decides its fate. */
export async function judgeChanges(
  copy: LibraryCopy,
  changes: ReceivedChange[],
): Promise<Judgement> {
  const stored = await copy.findRows(changes.map(({ address }) => address));
  const rows = new Map(stored.map(row => [keyOf(row), row]));
  const judgement: Judgement = { settled: [], reaffirmed: [], toSend: [] };

  for (const change of changes) {
    const row = rows.get(keyOf(change.address));
    const standing = row?.entry ?? null;
    // Deleting a list also overrules whatever was added to it.
    const items = deletesList(change)
      ? await copy.readShelf(change.address.id)
      : [];
    const rivals = [row, ...items.filter(item => item.entry)];

    if (rivals.some(rival => rival && !isLaterThan(change, rival))) {
      judgement.settled.push(settledAs(change, standing));
    } else if (row && deletesUnseenPlays(row, change)) {
      judgement.settled.push(failedWith(change, { reason: 'morePlays' }));
    } else if (mustNotRepeat(change, standing)) {
      judgement.settled.push(settledAs(change, standing));
      judgement.reaffirmed.push(reaffirm(row, change));
    } else {
      judgement.toSend.push(change);
    }
  }
  return judgement;
}
