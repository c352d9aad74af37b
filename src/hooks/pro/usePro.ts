import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { proEndsAt } from '../../../contract/entitlement';
import type { PurchaseOutcome } from '../../runtime/pro/pro';
import { useIsBefore } from '../useIsBefore';
import { useRuntime } from '../useRuntime';

export function useIsPro(): boolean {
  const { pro } = useRuntime().stores;
  return useIsBefore(useStore(pro, state => proEndsAt(state.entitlement)));
}

/** Ads wait until the store has had its chance to say that Pro is owned. */
export function useShowsAds(): boolean {
  const hasAsked = useStore(
    useRuntime().stores.pro,
    state => state.hasAskedStore,
  );
  return !useIsPro() && hasAsked;
}

export function usePurchase(): UseMutationResult<
  PurchaseOutcome,
  Error,
  'buy' | 'restore'
> {
  const { pro } = useRuntime();
  return useMutation({ mutationFn: how => pro[how]() });
}
