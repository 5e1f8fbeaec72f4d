import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Connectivity, Unsubscribe } from './types';

function subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
  let wasConnected: boolean | undefined;
  // NetInfo also reports changes of network type and signal strength.
  return addEventListener((state) => {
    // An unknown state (null) counts as connected, so that a request is attempted.
    const isConnected = state.isConnected !== false;
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    listener(isConnected);
  });
}

export function createConnectivity(): Connectivity {
  // The reachability probe would contact a third-party host.
  configure({ reachabilityShouldRun: () => false });
  return { subscribe };
}
