import { loginRequestSchema, signupRequestSchema } from '@kilowage/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FormEmailField, FormPasswordField } from '../../components/form/CredentialFields';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { ActionButton } from '../../features/forms/ActionButton';
import { createRefusalHandler } from '../../features/forms/refusalHandler';
import { useSessionStore } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../locales/LocaleContext';
import { useRootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

interface CredentialsFormProps {
  mode: 'signIn' | 'signUp';
  initialEmail: string;
}

export function CredentialsForm({ mode, initialEmail }: CredentialsFormProps): ReactElement {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const isSignUp = mode === 'signUp';
  const form = useSchemaForm(isSignUp ? signupRequestSchema : loginRequestSchema, {
    email: initialEmail,
    password: '',
  });
  const submitCredentials = useSessionStore((state) => state[mode]);
  const submitAction = useAsyncAction(
    form.handleSubmit((credentials) =>
      submitCredentials(credentials).catch(
        createRefusalHandler(form.setError, { email_taken: 'email', common_password: 'password' }),
      ),
    ),
  );
  const openScreen = (route: 'SignUp' | 'ResetPassword'): void =>
    navigation.navigate(route, { email: form.getValues('email') });
  return (
    <>
      <FormEmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        isNew={isSignUp}
        enterKeyHint="go"
        onSubmitEditing={() => submitAction.runAction()}
      />
      {!isSignUp && (
        <Row justify="flex-end" style={{ marginVertical: -spacing.sm }}>
          <Button
            variant="link"
            label={t('auth.forgotPassword')}
            onPress={() => openScreen('ResetPassword')}
          />
        </Row>
      )}
      <ActionButton
        action={submitAction}
        label={t(isSignUp ? 'auth.createAccount' : 'auth.signIn')}
      />
      <Row wrap justify="center" style={{ gap: 0 }}>
        <Text tone="neutral">{t(isSignUp ? 'auth.signInPrompt' : 'auth.signUpPrompt')}</Text>
        <Button
          variant="link"
          label={t(isSignUp ? 'auth.signIn' : 'auth.signUp')}
          onPress={() => (isSignUp ? navigation.popTo('SignIn') : openScreen('SignUp'))}
        />
      </Row>
    </>
  );
}
