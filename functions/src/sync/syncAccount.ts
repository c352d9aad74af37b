import { FailureError } from '../../../contract/failure';
import type { SyncReply, SyncRequest } from '../../../contract/sync';
import { withTraktSession } from '../account/session';
import type { CallContext } from '../calls/context';
import { systemClock } from '../clock';
import { createLibraryReader } from '../sources/trakt/libraryReader';
import { createLibraryWriter } from '../sources/trakt/libraryWriter';
import { createFirestoreCopy } from './firestoreCopy';
import { receiveChanges } from './receiveChanges';
import { runSync } from './runSync';

export async function syncAccount(
  context: CallContext,
  request: SyncRequest,
): Promise<SyncReply> {
  if (request.uid !== context.uid) {
    throw new FailureError('notLinked');
  }
  const changes = receiveChanges(request, Date.now());

  return withTraktSession(context, (api, state) =>
    runSync(
      {
        reader: createLibraryReader(api, context.sources.trakt),
        writer: createLibraryWriter(api),
        copy: createFirestoreCopy(context.db, context.uid),
        clock: systemClock,
        state,
      },
      changes,
    ),
  );
}
