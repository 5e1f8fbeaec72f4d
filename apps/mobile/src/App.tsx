import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './startup/CrashScreen';
import { PreferenceProviders } from './startup/PreferenceProviders';
import { StartupGate } from './startup/StartupGate';
import { AppStoresContext } from './hooks/storeContexts';
import { AppNavigation } from './navigation/AppNavigation';
import type { PlatformServices } from './services/platform/types';
import { createAppStores } from './stores/appStores';

export function App({ services }: { services: PlatformServices }): ReactElement {
  const [stores] = useState(() => createAppStores(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppStoresContext value={stores}>
            <PreferenceProviders>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <StartupGate>
                  <AppNavigation />
                </StartupGate>
              </ErrorBoundary>
            </PreferenceProviders>
          </AppStoresContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
