import { FailureError } from '../../../../contract/failure';
import { hasStatus } from '../http';
import type { TraktUserApi } from './userApi';

export async function startTraktCheckIn(
  api: TraktUserApi,
  movieId: string,
  message: string,
): Promise<void> {
  const movie = { ids: { trakt: Number(movieId) } };
  try {
    await api.write('POST', '/checkin', { movie, message });
  } catch (error) {
    if (hasStatus(error, 409)) {
      throw new FailureError('checkInConflict');
    }
    throw hasStatus(error, 422) ? new FailureError('notReleased') : error;
  }
}

export async function cancelTraktCheckIn(api: TraktUserApi): Promise<void> {
  await api.write('DELETE', '/checkin');
}
