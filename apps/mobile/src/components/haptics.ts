import { selectionAsync } from 'expo-haptics';
import { createContext, useContext } from 'react';

export const HapticsEnabledContext = createContext(true);

export function useHapticFeedback(): () => void {
  const isEnabled = useContext(HapticsEnabledContext);
  return () => {
    // A device without a haptic engine rejects, which is not an error for the worker.
    if (isEnabled) selectionAsync().catch(() => undefined);
  };
}
