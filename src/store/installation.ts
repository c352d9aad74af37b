import uuid from 'react-native-uuid';
import { z } from 'zod';
import type { Storage } from '../services/storage';
import { openFolder } from './folder';

const TAPS_PER_LAUNCH = 1_000_000;

/** Tells this copy of the app from the user's other phones. It is no secret. */
export function installationId(storage: Storage): string {
  const folder = openFolder(storage, 'installation');
  const id = folder.read('id', z.string()) ?? uuid.v4();
  folder.write('id', id);
  return id;
}

/**
 * Numbers taps in rising order. A launch reserves its numbers at once, so a tap
 * saves no counter. The saved floor holds when the clock is set back, and the
 * clock holds when storage comes from an old backup.
 */
export function createTapCounter(storage: Storage, now: number): () => number {
  const folder = openFolder(storage, 'installation');
  let sequence = Math.max(folder.read('reserved', z.number()) ?? 0, now * 1000);
  folder.write('reserved', sequence + TAPS_PER_LAUNCH);
  return () => ++sequence;
}
