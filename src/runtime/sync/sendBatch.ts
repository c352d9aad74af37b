import {
  type Failure,
  FailureError,
  failureOf,
} from '../../../contract/failure';
import { addressOf } from '../../../contract/library';
import {
  type Outcome,
  severityOf,
  type SyncReply,
} from '../../../contract/sync';
import { findOn } from '../../modules/library/shelves';
import {
  afterFailure,
  type QueuedChange,
} from '../../modules/sync/queuedChange';
import type { Stores } from '../../store/stores';
import { isStillLinked, type SyncStep } from './syncStep';

function applyOutcomes(
  { library, queue }: Stores,
  batch: QueuedChange[],
  outcomes: Outcome[],
): void {
  // The confirmed rows go in first, so nothing blinks out with its queue entry.
  library
    .getState()
    .applyRows(
      outcomes.flatMap(outcome => ('row' in outcome ? outcome.row : [])),
    );

  const outcomeOf = new Map(
    outcomes.map(outcome => [outcome.sequence, outcome]),
  );
  const delivered: QueuedChange[] = [];
  const setBack: QueuedChange[] = [];
  for (const sent of batch) {
    // A newer tap on the same thing has a newer number, and so no outcome yet.
    const queued = findOn(
      queue.getState().shelves,
      addressOf(sent.change.entry),
    );
    const outcome = queued && outcomeOf.get(queued.change.sequence);
    if (outcome && 'failure' in outcome) {
      setBack.push(afterFailure(queued, outcome.failure));
    } else if (outcome) {
      delivered.push(queued);
    }
  }
  queue.getState().put(setBack);
  queue.getState().drop(delivered);
}

/** The fault that made the server stop partway, if one did. */
function interruptionIn({ outcomes }: SyncReply): Failure | undefined {
  return outcomes
    .flatMap(outcome => ('failure' in outcome ? outcome.failure : []))
    .find(failure => severityOf(failure) !== 'final');
}

/**
 * Sends a batch, which may be empty, and records what became of each change.
 * Returns the server's revision, or throws if the batch needs sending again.
 */
export async function sendBatch(
  step: SyncStep,
  batch: QueuedChange[],
): Promise<number> {
  const { api, stores, clock, installationId, account } = step;
  const changes = batch.map(queued => queued.change);

  function record(outcomes: Outcome[]): void {
    if (isStillLinked(step)) {
      applyOutcomes(stores, batch, outcomes);
    }
  }

  const request = {
    uid: account.uid,
    installationId,
    sentAt: clock.now(),
    changes,
  };
  const reply = await api
    .call('syncAccount', request)
    .catch((error: unknown) => {
      const failure = failureOf(error);
      record(changes.map(({ sequence }) => ({ sequence, failure })));
      throw error;
    });
  record(reply.outcomes);

  const interruption = interruptionIn(reply);
  if (interruption) {
    throw new FailureError(interruption.reason, interruption);
  }
  return reply.revision;
}
