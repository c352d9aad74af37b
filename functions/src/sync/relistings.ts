import { uniqueBy } from '../../../contract/collections';
import { type Outcome, severityOf } from '../../../contract/sync';
import { addsPlay, type ReceivedChange } from './receiveChanges';
import { saveState, type SyncRun } from './syncRun';

// A play takes its film off Trakt's watchlist, but our toggles are independent,
// so each play that we send is followed by putting its film back.

/** Lower than any tap's, so a phone takes the row and settles no change by it. */
const NO_TAP = 0;

/** Saves what is owed before any play is sent, so that a later run can make it good. */
export async function oweRelistings(
  run: SyncRun,
  toSend: ReceivedChange[],
): Promise<ReceivedChange[]> {
  const plays = new Map(
    toSend.filter(addsPlay).map(play => [play.address.id, play]),
  );
  const listed = await run.copy.findRows(
    [...plays.keys()].map(id => ({ shelf: 'watchlist', id })),
  );
  const newlyOwed = listed.flatMap(({ shelf, id, entry, origin }) => {
    const play = plays.get(id);
    const address = { shelf, id };
    return play && entry
      ? { ...play, entry, address, tappedAt: origin.actedAt, sequence: NO_TAP }
      : [];
  });

  const decidedByUser = new Set(
    toSend.flatMap(({ address }) =>
      address.shelf === 'watchlist' ? address.id : [],
    ),
  );
  const owed = uniqueBy(
    [...run.state.relistings, ...newlyOwed],
    ({ address }) => address.id,
  );
  const relistings = owed.filter(
    ({ address }) => !decidedByUser.has(address.id),
  );
  if (owed.length > 0) {
    await saveState(run, { relistings });
  }
  return relistings;
}

/** They all travel in one write, so one outcome speaks for them all. */
export async function settleRelistings(
  run: SyncRun,
  outcomes: Outcome[],
): Promise<void> {
  const outcome = outcomes.find(({ sequence }) => sequence === NO_TAP);
  if (
    outcome &&
    ('row' in outcome || severityOf(outcome.failure) === 'final')
  ) {
    await saveState(run, { relistings: [] });
  }
}
