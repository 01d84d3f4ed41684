import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services';

/** Reports the network link only. Whether the backend answers is known from the sync requests themselves. */
export function createConnectivity(apiUrl: string): Connectivity {
  // By default NetInfo polls a Google host.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
