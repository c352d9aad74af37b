import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { RequestOf } from '../../../contract/callables';
import type { CheckIn } from '../../../contract/checkIn';
import type { Runtime } from '../../runtime/runtime';
import { useIsBefore } from '../useIsBefore';
import { useNoticeOfFailure } from '../useNotice';
import { useRuntime } from '../useRuntime';

type CheckInOrder = RequestOf<'checkIn'> & { replacesCurrent: boolean };

async function cancelCheckIn({ api, stores }: Runtime): Promise<void> {
  await api.call('cancelCheckIn', null);
  stores.checkIn.setState({ current: null });
}

/** The check-in that is running now. It goes by itself when it expires. */
export function useActiveCheckIn(): CheckIn | null {
  const current = useStore(useRuntime().stores.checkIn, state => state.current);
  return useIsBefore(current?.expiresAt ?? 0) ? current : null;
}

export function useStartCheckIn(): UseMutationResult<
  void,
  Error,
  CheckInOrder
> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn({ replacesCurrent, ...request }: CheckInOrder) {
      if (replacesCurrent) {
        await cancelCheckIn(runtime);
      }
      const current = await runtime.api.call('checkIn', request);
      runtime.stores.checkIn.setState({ current });
      // A check-in is a play, and cancelling takes it back.
      runtime.sync.refresh();
    },
  });
}

export function useCancelCheckIn(): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: () => cancelCheckIn(runtime),
    onSuccess() {
      runtime.sync.refresh();
    },
    onError: useNoticeOfFailure(),
  });
}
