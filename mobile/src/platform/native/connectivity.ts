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
    // NetInfo.fetch returns a cached state, and iOS sends no change to a suspended app.
    getIsOnline: async () => getIsOnline(await NetInfo.refresh()),
    onChange: listener =>
      NetInfo.addEventListener(state => listener(getIsOnline(state))),
  };
}
