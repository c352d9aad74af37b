import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '../../src/services/device';

export interface SwitchedConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

/** Online or not by a switch. The emulators are local, so the real network is beside the point. */
export function createSwitchedConnectivity(
  isOnline: boolean,
): SwitchedConnectivity {
  const online = createStore(() => isOnline);
  return {
    isOnline: async () => online.getState(),
    onChange: online.subscribe,
    setOnline: value => online.setState(value),
  };
}
