import type { ReactElement } from 'react';
import { useLocale } from '../../locales/LocaleContext';
import type { ScreenProps } from '../../navigation/routes';
import { AuthLayout } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useLocale();
  return (
    <AuthLayout title={t('auth.signUpTitle')}>
      <CredentialsForm mode="signUp" initialEmail={route.params.email} />
    </AuthLayout>
  );
}
