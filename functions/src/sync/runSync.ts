import type { SyncReply } from '../../../contract/sync';
import { judgeChanges } from './judgeChanges';
import { readFromTrakt } from './readFromTrakt';
import type { ReceivedChange } from './receiveChanges';
import { relistingsAfterPlays } from './relistings';
import { sendToTrakt } from './sendToTrakt';
import { commit, type SyncRun } from './syncRun';

/** One sync from start to end. docs/sync.md has the reasons for each step. */
export async function runSync(
  run: SyncRun,
  changes: ReceivedChange[],
): Promise<SyncReply> {
  await readFromTrakt(run, changes);

  const stored = await run.copy.findRows(changes.map(({ address }) => address));
  const { settled, reaffirmed, toSend } = judgeChanges(changes, stored);
  if (reaffirmed.length > 0) {
    await commit(run, reaffirmed);
  }

  const relistings = await relistingsAfterPlays(run.copy, toSend);
  const sent = await sendToTrakt(run, [...toSend, ...relistings]);
  return { revision: run.state.revision, outcomes: [...settled, ...sent] };
}
