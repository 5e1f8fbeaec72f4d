import { loadAsync as loadFontsAsync } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { Column } from '../components/Layout';
import { LoadState } from '../components/LoadState';
import { Logo } from '../components/Logo';
import { Screen } from '../components/Screen';
import { useAppStores } from '../hooks/storeContexts';
import { FONT_ASSETS } from '../theme/typography';

// It must precede the first render, which would otherwise hide the splash screen.
void preventAutoHideAsync();

/** Holds the splash screen until the fonts, the preferences and the stored session are loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { sessionStore, preferenceStore, todayStore } = useAppStores();
  const [status, setStatus] = useState<'loading' | 'error' | 'ready'>('loading');

  useEffect(() => {
    if (status !== 'loading') return hideSplashScreen();
    Promise.all([
      // The system font is an acceptable substitute.
      loadFontsAsync(FONT_ASSETS).catch(() => undefined),
      preferenceStore.getState().loadPreferences(),
      sessionStore.getState().restoreSession(),
    ]).then(
      () => setStatus('ready'),
      () => setStatus('error'),
    );
  }, [status, preferenceStore, sessionStore]);

  useEffect(() => todayStore.getState().trackToday(), [todayStore]);
  useEffect(() => sessionStore.getState().closeAccount, [sessionStore]);

  if (status === 'ready') return children;
  if (status === 'loading') {
    return (
      <Column flex align="center" justify="center">
        <Logo size={88} />
      </Column>
    );
  }
  return (
    <Screen>
      <Column flex justify="center">
        <LoadState hasFailed onRetry={() => setStatus('loading')} />
      </Column>
    </Screen>
  );
}
