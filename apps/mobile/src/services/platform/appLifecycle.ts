import { AppState } from 'react-native';
import type { AppLifecycle, Unsubscribe } from './types';

function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
  return () => subscription.remove();
}

export const appLifecycle: AppLifecycle = { subscribeToForeground };
