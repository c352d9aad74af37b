import type { Address, Entry, Row, Shelf } from '../../../contract/library';
import type { ReceivedChange } from './receiveChanges';

/** Who made a row what it is, and when. All times are by the server's clock. */
export interface Origin {
  /** When the user acted, which is what decides a conflict. */
  actedAt: number;
  /** When we wrote it to Trakt, or Trakt's own stamp on it. */
  arrivedAt: number;
  /** Null when it came from Trakt's website or another app. */
  author: { installationId: string; sequence: number } | null;
  /** The installation that gave this film its play, and so may take it back. */
  playAddedBy: string | null;
}

export interface DraftRow extends Row {
  origin: Origin;
}

export interface StoredRow extends DraftRow {
  revision: number;
}

/** A write that Trakt may or may not have saved. */
export interface Doubt extends Address {
  value: string | null;
  origin: Origin;
}

export interface SyncState {
  revision: number;
  /** Trakt's stamp on each shelf when our copy last matched it. */
  stamps: Record<Shelf, number>;
  /** Shelves whose stamp may hide a change, with the latest it can have been made. */
  unsureAt: Record<Shelf, number>;
  inDoubt: Doubt[];
  /** Films to put back on the watchlist after our plays; see relistings.ts. */
  relistings: ReceivedChange[];
}

/** Our copy of one user's Trakt library. */
export interface LibraryCopy {
  findRows(addresses: Address[]): Promise<StoredRow[]>;
  readShelf(shelf: Shelf): Promise<StoredRow[]>;
  saveRows(rows: StoredRow[]): Promise<void>;
  saveState(state: SyncState): Promise<void>;
}

/** The part of an entry that a user decides, as text that can be compared. */
export function valueOf(entry: Entry | null): string | null {
  switch (entry?.kind) {
    case 'rating':
      return String(entry.score);
    case 'item':
      return String(entry.plays);
    case 'list':
      return JSON.stringify([entry.name, entry.description]);
    default:
      return null;
  }
}
