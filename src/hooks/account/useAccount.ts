import { useStore } from 'zustand';
import type { Account } from '../../../contract/account';
import { useRuntime } from '../useRuntime';

export function useAccount(): Account | null {
  return useStore(useRuntime().stores.session, state => state.account);
}
