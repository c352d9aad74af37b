import { FailureError } from '../../../contract/failure';
import type { Shelf } from '../../../contract/library';
import { type Outcome, severityOf } from '../../../contract/sync';
import { shelvesTouchedBy } from './dueShelves';
import { type Group, groupChanges } from './groupChanges';
import { type Origin, valueOf } from './libraryCopy';
import { failedWith, settledAs } from './outcomes';
import { addsPlay, type ReceivedChange } from './receiveChanges';
import { commit, saveState, type SyncRun } from './syncRun';
import { expectedEntry, writeGroup } from './writeGroup';

function originOf(change: ReceivedChange, sentAt: number): Origin {
  const { tappedAt, installationId, sequence } = change;
  return {
    actedAt: tappedAt,
    arrivedAt: sentAt,
    author: { installationId, sequence },
    playAddedBy: addsPlay(change) ? installationId : null,
  };
}

/**
 * Notes the write before making it. If its reply is lost, the missing stamps
 * make the next run read those shelves, and the note tells it the write is ours.
 */
function noteDoubt(run: SyncRun, group: Group, sentAt: number): Promise<void> {
  const moved = shelvesTouchedBy(group[0]);
  const doubts = group.map(change => ({
    ...change.address,
    value: valueOf(expectedEntry(change)),
    origin: originOf(change, sentAt),
  }));
  return saveState(run, {
    stamps: Object.fromEntries(
      Object.entries(run.state.stamps).filter(
        ([shelf]) => !moved.includes(shelf),
      ),
    ),
    inDoubt: [...run.state.inDoubt, ...doubts],
  });
}

async function sendGroup(run: SyncRun, group: Group): Promise<Outcome[]> {
  const sentAt = run.clock.now();
  const beforeDoubt = { stamps: run.state.stamps, inDoubt: run.state.inDoubt };
  await noteDoubt(run, group, sentAt);

  const written = await writeGroup(run, group).catch(async (error: unknown) => {
    // After a refusal or a 429 we know that nothing was saved.
    if (
      error instanceof FailureError &&
      severityOf(error.failure) !== 'passing'
    ) {
      await saveState(run, beforeDoubt);
    }
    throw error;
  });

  const rows = written
    .filter(({ refusal }) => !refusal)
    .map(({ change, entry }) => ({
      ...change.address,
      entry,
      origin: originOf(change, sentAt),
    }));
  await commit(run, rows, beforeDoubt);

  return written.map(({ change, entry, refusal }) =>
    refusal
      ? failedWith(change, { reason: refusal })
      : settledAs(change, entry),
  );
}

/**
 * Takes the stamps that our own writes moved, so the next tap reads nothing.
 * They could hide a change made elsewhere at the same moment, hence "unsure".
 */
async function adoptStamps(run: SyncRun, shelves: Shelf[]): Promise<void> {
  // The writes stand without this. The next run would only read more.
  const latest = await run.reader.stamps().catch(() => ({}));
  const adopted = Object.entries(latest).filter(([shelf]) =>
    shelves.includes(shelf),
  );
  await saveState(run, {
    stamps: { ...run.state.stamps, ...Object.fromEntries(adopted) },
    unsureAt: {
      ...run.state.unsureAt,
      ...Object.fromEntries(shelves.map(shelf => [shelf, run.clock.now()])),
    },
  });
}

/** Sends the changes in as few writes as Trakt allows, with an outcome for each. */
export async function sendToTrakt(
  run: SyncRun,
  changes: ReceivedChange[],
): Promise<Outcome[]> {
  const groups = groupChanges(changes);
  const outcomes: Outcome[] = [];

  for (const [index, group] of groups.entries()) {
    try {
      outcomes.push(...(await sendGroup(run, group)));
    } catch (error) {
      if (!(error instanceof FailureError)) {
        throw error;
      }
      const { failure } = error;
      if (severityOf(failure) === 'unlinked') {
        throw error;
      }
      if (severityOf(failure) !== 'final') {
        // Later writes may depend on this one, so they wait for it.
        const unsent = groups.slice(index).flat();
        return [
          ...outcomes,
          ...unsent.map(change => failedWith(change, failure)),
        ];
      }
      outcomes.push(...group.map(change => failedWith(change, failure)));
    }
  }

  if (groups.length > 0) {
    await adoptStamps(run, changes.flatMap(shelvesTouchedBy));
  }
  return outcomes;
}
