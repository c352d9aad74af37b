import { type Failure, failureOf } from '../../../contract/failure';
import { severityOf } from '../../../contract/sync';
import { everythingOn } from '../../modules/library/shelves';
import {
  MAX_ATTEMPTS,
  nextBatch,
  type QueuedChange,
  retryDelayMs,
} from '../../modules/sync/queuedChange';
import type { Stop } from '../../services/clock';
import { stopAll, watch } from '../../store/watch';
import { createTurns } from '../../utils/inTurn';
import { pullRows } from './pullRows';
import { sendBatch } from './sendBatch';
import { isStillLinked, type SyncStep, type SyncTools } from './syncStep';

export interface SyncEngine {
  /** From now on, whatever is queued gets sent. */
  start(): Stop;
  /** Settles once the engine has done what it can for now. */
  idle(): Promise<void>;
  /** Sends the queue, then fetches what changed elsewhere. Never rejects. */
  refresh(): Promise<void>;
  /** Tells the engine that the server has reached a revision. */
  notice(revision: number): void;
}

interface Task {
  run(): Promise<void>;
  /** Stops it coming up again, until something asks for it anew. */
  giveUp?(): void;
}

/**
 * Decides when to talk to the server. It does one thing at a time, so an older
 * answer can never overtake a newer one.
 */
export function createSyncEngine(
  tools: SyncTools,
  onUnlinked: () => void,
): SyncEngine {
  const { stores, clock } = tools;
  const inTurn = createTurns();
  let isStarted = false;
  let wantsRefresh = false;
  let serverRevision = 0;
  let setbacksInARow = 0;
  let cancelPause: Stop | undefined;

  async function send(step: SyncStep, batch: QueuedChange[]): Promise<void> {
    const revision = await sendBatch(step, batch).catch((error: unknown) => {
      // A run that stopped partway may have left work that no change of ours asks for.
      wantsRefresh = true;
      throw error;
    });
    if (isStillLinked(step)) {
      serverRevision = Math.max(serverRevision, revision);
      // Only a sync with nothing to send looks for every kind of change.
      wantsRefresh &&= batch.length > 0;
      stores.syncStatus.setState({ problem: null });
    }
  }

  function mostUrgentTask(step: SyncStep): Task | null {
    const batch = nextBatch(everythingOn(stores.queue.getState().shelves));
    if (batch.length > 0) {
      // Each change counts its own attempts, and gives up by itself.
      return { run: () => send(step, batch) };
    }
    if (wantsRefresh) {
      return {
        run: () => send(step, []),
        giveUp: () => (wantsRefresh = false),
      };
    }
    if (serverRevision > stores.library.getState().revision) {
      return {
        run: () => pullRows(step, serverRevision),
        giveUp: () => (serverRevision = 0),
      };
    }
    return null;
  }

  function endPause(): void {
    cancelPause?.();
    cancelPause = undefined;
  }

  function handleSetback(task: Task, failure: Failure): void {
    if (severityOf(failure) === 'unlinked') {
      onUnlinked();
      return;
    }
    if (!stores.network.getState().isOnline) {
      return;
    }
    setbacksInARow += 1;
    if (severityOf(failure) !== 'wait' && setbacksInARow >= MAX_ATTEMPTS) {
      task.giveUp?.();
      setbacksInARow = 0;
      stores.syncStatus.setState({ problem: failure });
    }
    cancelPause = clock.after(retryDelayMs(failure, setbacksInARow), () => {
      endPause();
      work();
    });
  }

  function currentStep(): SyncStep | null {
    const { account } = stores.session.getState();
    const { isOnline } = stores.network.getState();
    const mayWork = isStarted && isOnline && !cancelPause;
    return account && mayWork ? { ...tools, account } : null;
  }

  async function workUntilIdle(): Promise<void> {
    for (let step = currentStep(); step; step = currentStep()) {
      const task = mostUrgentTask(step);
      if (!task) {
        return;
      }
      try {
        await task.run();
        setbacksInARow = 0;
      } catch (error) {
        if (isStillLinked(step)) {
          handleSetback(task, failureOf(error));
        }
      }
    }
  }

  function work(): Promise<void> {
    return inTurn(workUntilIdle);
  }

  function reset(): void {
    endPause();
    serverRevision = 0;
    setbacksInARow = 0;
    stores.syncStatus.setState({ problem: null });
  }

  return {
    start() {
      isStarted = true;
      return stopAll(
        stores.queue.subscribe(work),
        watch(stores.session, session => session.account, reset),
        () => {
          isStarted = false;
          endPause();
        },
      );
    },
    idle: work,
    refresh: () =>
      inTurn(() => {
        wantsRefresh = true;
        return workUntilIdle();
      }),
    notice(revision) {
      serverRevision = Math.max(serverRevision, revision);
      work();
    },
  };
}
