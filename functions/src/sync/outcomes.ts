import type { Failure } from '../../../contract/failure';
import type { Entry } from '../../../contract/library';
import type { Outcome } from '../../../contract/sync';
import type { ReceivedChange } from './receiveChanges';

/** The change is dealt with, and `entry` is what now stands at its address. */
export function settledAs(
  change: ReceivedChange,
  entry: Entry | null,
): Outcome {
  return { sequence: change.sequence, row: { ...change.address, entry } };
}

export function failedWith(change: ReceivedChange, failure: Failure): Outcome {
  return { sequence: change.sequence, failure };
}
