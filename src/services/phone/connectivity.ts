import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../device';

// NetInfo would otherwise poll a third party's server. Our own calls tell us
// soon enough when a connection leads nowhere.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  watch: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  recheck: () => NetInfo.refresh(),
};
