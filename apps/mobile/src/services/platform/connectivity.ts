import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { appLifecycle } from './appLifecycle';
import type { Connectivity, Unsubscribe } from './types';

function subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
  let wasConnected: boolean | undefined;
  // NetInfo also reports changes of network type and signal strength.
  const unsubscribeFromState = addEventListener((state) => {
    // An unknown state (null) counts as connected, so that a request is attempted.
    const isConnected = state.isConnected !== false;
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    listener(isConnected);
  });
  // iOS delivers no change to a suspended app, and a stale offline state would stop every sync.
  const unsubscribeFromForeground = appLifecycle.subscribeToForeground(() => void refresh());
  return () => {
    unsubscribeFromState();
    unsubscribeFromForeground();
  };
}

export function createConnectivity(): Connectivity {
  // The reachability probe would contact a third-party host.
  configure({ reachabilityShouldRun: () => false });
  return { subscribe: subscribeToConnectivity };
}
