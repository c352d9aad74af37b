import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../device';

// NetInfo would otherwise poll a third party's server. Our own calls tell us
// soon enough when a connection leads nowhere.
NetInfo.configure({ reachabilityShouldRun: () => false });

function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export const connectivity: Connectivity = {
  isOnline: async () => isConnected(await NetInfo.refresh()),
  onChange: listener =>
    NetInfo.addEventListener(state => listener(isConnected(state))),
};
