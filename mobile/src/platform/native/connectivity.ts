import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../device';

// An unknown state (null) counts as online, so that a request is attempted.
function getIsOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google server. Requests to the API already show whether it is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getIsOnline: async () => getIsOnline(await NetInfo.fetch()),
    onChange: listener =>
      NetInfo.addEventListener(state => listener(getIsOnline(state))),
  };
}
