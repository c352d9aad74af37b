import type { SyncReply } from '../../../contract/sync';
import { judgeChanges } from './judgeChanges';
import { readFromTrakt } from './readFromTrakt';
import type { ReceivedChange } from './receiveChanges';
import { oweRelistings, settleRelistings } from './relistings';
import { sendToTrakt } from './sendToTrakt';
import { commit, type SyncRun } from './syncRun';

/** One sync from start to end. docs/sync.md has the reasons for each step. */
export async function runSync(
  run: SyncRun,
  changes: ReceivedChange[],
): Promise<SyncReply> {
  await readFromTrakt(run, changes);

  const { settled, reaffirmed, toSend } = await judgeChanges(run.copy, changes);
  if (reaffirmed.length > 0) {
    await commit(run, reaffirmed);
  }

  const relistings = await oweRelistings(run, toSend);
  const sent = await sendToTrakt(run, [...toSend, ...relistings]);
  await settleRelistings(run, sent);

  return { revision: run.state.revision, outcomes: [...settled, ...sent] };
}
