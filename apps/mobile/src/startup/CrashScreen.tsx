import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../components/Button';
import { MessageCard } from '../components/MessageCard';
import { Column } from '../components/Layout';
import { Screen } from '../components/Screen';
import { useLocale } from '../locales/LocaleContext';

/** Restarting mounts `StartupGate` again, which reloads all state from the database. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useLocale();
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <Column flex justify="center">
        <MessageCard
          icon="flash-off"
          tone="warning"
          title={t('errors.crashTitle')}
          message={t('errors.crashMessage')}
        >
          <Button label={t('errors.restart')} icon="refresh" onPress={resetErrorBoundary} />
        </MessageCard>
      </Column>
    </Screen>
  );
}
