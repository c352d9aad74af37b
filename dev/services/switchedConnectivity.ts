import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '../../src/services/device';

export interface SwitchedConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

/** Online or not by a switch. The emulators are local, so the real network is beside the point. */
export function createSwitchedConnectivity(): SwitchedConnectivity {
  const online = createStore<boolean>(() => true);
  return {
    watch(listener) {
      listener(online.getState());
      return online.subscribe(listener);
    },
    recheck: async () => online.getState(),
    setOnline: value => online.setState(value),
  };
}
