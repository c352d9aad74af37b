import { isStillLinked, type SyncStep } from './syncStep';

/** Brings the phone's library up to a revision, reading only what is newer. */
export async function pullRows(step: SyncStep, upTo: number): Promise<void> {
  const { api, stores, account } = step;
  const { revision, applyRows, reachRevision } = stores.library.getState();
  const range = { uid: account.uid, after: revision, upTo };

  const total = revision === 0 ? await api.libraryRows.count(range) : 0;
  let done = 0;
  try {
    await api.libraryRows.read(range, rows => {
      if (isStillLinked(step)) {
        applyRows(rows);
        done += rows.length;
        stores.syncStatus.setState({
          progress: total > 0 ? { done, total } : null,
        });
      }
    });
    if (isStillLinked(step)) {
      reachRevision(upTo);
    }
  } finally {
    stores.syncStatus.setState({ progress: null });
  }
}
