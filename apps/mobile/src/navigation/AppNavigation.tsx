import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { OfflineBannerLayout } from '../features/sync/OfflineBannerLayout';
import {
  AccountContext,
  ProfileContext,
  useRecordStore,
  useSessionStore,
  useSyncStore,
} from '../hooks/storeContexts';
import { ToastProvider } from '../components/Toast';
import { useTheme } from '../theme/ThemeContext';
import { RootNavigator, type AppStage } from './RootNavigator';

function StageNavigation({ stage }: { stage: AppStage }): ReactElement {
  const { isDark, background } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );
  // A new container for each stage, so that no screen outlives the data that it needs.
  return (
    <NavigationContainer key={stage} theme={theme} documentTitle={{ enabled: false }}>
      <RootNavigator stage={stage} />
    </NavigationContainer>
  );
}

function AccountNavigation(): ReactElement {
  const profile = useRecordStore((state) => state.profile);
  const hasPulled = useSyncStore(({ lastPulledAt }) => lastPulledAt !== null);
  const stageWithoutProfile = hasPulled ? 'onboarding' : 'firstSync';
  return (
    <ProfileContext value={profile}>
      <ToastProvider>
        <OfflineBannerLayout>
          <StageNavigation stage={profile ? 'ready' : stageWithoutProfile} />
        </OfflineBannerLayout>
      </ToastProvider>
    </ProfileContext>
  );
}

export function AppNavigation(): ReactElement {
  const account = useSessionStore((state) => state.account);
  if (!account) return <StageNavigation stage="signedOut" />;
  return (
    <AccountContext key={account.userId} value={account}>
      <AccountNavigation />
    </AccountContext>
  );
}
