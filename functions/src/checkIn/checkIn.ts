import type { RequestOf } from '../../../contract/callables';
import type { CheckIn } from '../../../contract/checkIn';
import { MINUTE } from '../../../contract/time';
import { checkInDoc } from '../account/documents';
import { withTraktSession } from '../account/session';
import type { CallContext } from '../calls/context';
import { catalogueSources } from '../catalogue/catalogueSources';
import { basicsOf } from '../catalogue/movieParts';
import {
  cancelTraktCheckIn,
  startTraktCheckIn,
} from '../sources/trakt/checkIns';

const UNKNOWN_RUNTIME_MIN = 120;

export async function checkIn(
  context: CallContext,
  { movieId, message }: RequestOf<'checkIn'>,
): Promise<CheckIn> {
  const { data: movie } = await basicsOf(catalogueSources(context), movieId);
  const durationMs = (movie.runtimeMin ?? UNKNOWN_RUNTIME_MIN) * MINUTE;

  return withTraktSession(context, async api => {
    await startTraktCheckIn(api, movieId, message);
    const startedAt = Date.now();
    const expiresAt = startedAt + durationMs;
    const current = { movie: movie.summary, message, startedAt, expiresAt };
    await checkInDoc(context.db, context.uid).set(current);
    return current;
  });
}

export function cancelCheckIn(context: CallContext): Promise<null> {
  return withTraktSession(context, async api => {
    await cancelTraktCheckIn(api);
    await checkInDoc(context.db, context.uid).delete();
    return null;
  });
}
