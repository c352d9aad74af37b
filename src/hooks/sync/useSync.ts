import { type ReactElement, useMemo } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useStore } from 'zustand';
import { everythingOn } from '../../modules/library/shelves';
import { inTapOrder, type QueuedChange } from '../../modules/sync/queuedChange';
import { useAccount } from '../account/useAccount';
import { usePullToRefresh } from '../usePullToRefresh';
import { useRuntime } from '../useRuntime';

export function useUnsentChanges(): QueuedChange[] {
  const shelves = useStore(useRuntime().stores.queue, state => state.shelves);
  return useMemo(() => inTapOrder(everythingOn(shelves)), [shelves]);
}

/** True from linking until the whole library has reached the phone. */
export function useIsFirstSync(): boolean {
  const isEmpty = useStore(
    useRuntime().stores.library,
    state => state.revision === 0,
  );
  return useAccount() !== null && isEmpty;
}

export function usePullToSync(): ReactElement<RefreshControlProps> {
  return usePullToRefresh(useRuntime().refreshLibrary);
}
