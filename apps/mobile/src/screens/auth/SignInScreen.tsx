import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useSessionStore } from '../../hooks/storeContexts';
import { useLocale } from '../../locales/LocaleContext';
import { AuthLayout } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';

export function SignInScreen(): ReactElement {
  const { t } = useLocale();
  const notice = useSessionStore(({ signOutNotice }) => signOutNotice);
  return (
    <AuthLayout title={t('common.appName')}>
      {notice && (
        <Card
          role="status"
          tone={notice.reason === 'passwordReset' ? 'success' : 'warning'}
          padding="md"
        >
          <Text align="center">{t(`auth.notices.${notice.reason}`)}</Text>
        </Card>
      )}
      <CredentialsForm key={notice?.reason} mode="signIn" initialEmail={notice?.email ?? ''} />
    </AuthLayout>
  );
}
