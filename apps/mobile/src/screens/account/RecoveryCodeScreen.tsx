import { recoveryCodeRequestSchema } from '@kilowage/core';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MessageCard } from '../../components/MessageCard';
import { FormPasswordField } from '../../components/form/CredentialFields';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/Toast';
import { ActionButton } from '../../features/forms/ActionButton';
import { createRefusalHandler } from '../../features/forms/refusalHandler';
import { useAccount, useRecordStore } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../locales/LocaleContext';
import type { ScreenProps } from '../../navigation/routes';

export function RecoveryCodeScreen({ navigation }: ScreenProps<'RecoveryCode'>): ReactElement {
  const { t } = useLocale();
  const { api } = useAccount();
  const showToast = useShowToast();
  const updatePreferences = useRecordStore((state) => state.updatePreferences);
  const form = useSchemaForm(recoveryCodeRequestSchema, { password: '' });
  const [recoveryCode, setRecoveryCode] = useState('');
  const header = <BackHeader title={t('auth.recoveryCode')} />;

  const createAction = useAsyncAction(
    form.handleSubmit(async ({ password }) => {
      const response = await api
        .createRecoveryCode(password)
        .catch(createRefusalHandler(form.setError, { invalid_credentials: 'password' }));
      setRecoveryCode(response.recoveryCode);
      await updatePreferences({ isRecoverySuggestionDismissed: true });
    }),
  );
  const copyAction = useAsyncAction(async () => {
    showToast({
      message: t(
        (await setStringAsync(recoveryCode)) ? 'account.codeCopied' : 'account.copyFailed',
      ),
    });
  }, 'account.copyFailed');

  if (recoveryCode === '') {
    return (
      <Screen
        header={header}
        footer={<ActionButton action={createAction} label={t('account.createRecoveryCode')} />}
      >
        <MessageCard
          icon="key"
          tone="warning"
          title={t('account.recoveryTitle')}
          message={t('account.recoveryMessage')}
        />
        <FormPasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          onSubmitEditing={() => createAction.runAction()}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('account.codeSaved')}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      }
    >
      <MessageCard
        icon="key"
        tone="success"
        title={t('account.codeTitle')}
        message={t('account.codeMessage')}
      >
        <Card>
          <Text selectable variant="title" align="center" isTabular testID="recovery-code">
            {recoveryCode}
          </Text>
        </Card>
        <ActionButton
          action={copyAction}
          variant="tinted"
          tone="success"
          icon="copy-outline"
          label={t('account.copyCode')}
        />
      </MessageCard>
    </Screen>
  );
}
