import { passwordChangeRequestSchema } from '@kilowage/core';
import type { ReactElement } from 'react';
import { MessageCard } from '../../components/MessageCard';
import { FormPasswordField } from '../../components/form/CredentialFields';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useShowToast } from '../../components/Toast';
import { FormScreen } from '../../features/forms/FormScreen';
import { createRefusalHandler } from '../../features/forms/refusalHandler';
import { useAccount } from '../../hooks/storeContexts';
import { useFormSave } from '../../hooks/useFormSave';
import { useLocale } from '../../locales/LocaleContext';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useLocale();
  const { api } = useAccount();
  const showToast = useShowToast();
  const form = useSchemaForm(passwordChangeRequestSchema, { currentPassword: '', newPassword: '' });
  const formSave = useFormSave(form, async (request) => {
    await api.changePassword(request).catch(
      createRefusalHandler(form.setError, {
        invalid_credentials: 'currentPassword',
        common_password: 'newPassword',
      }),
    );
    showToast({ message: t('account.passwordChanged') });
  });
  return (
    <FormScreen
      title={t('account.changePassword')}
      saveLabel={t('account.changePassword')}
      {...formSave}
    >
      <MessageCard
        icon="lock-closed"
        tone="goal"
        title={t('account.changePasswordTitle')}
        message={t('account.changePasswordMessage')}
      />
      <FormPasswordField
        control={form.control}
        name="currentPassword"
        label={t('auth.currentPassword')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormPasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        onSubmitEditing={() => formSave.saveAction.runAction()}
      />
    </FormScreen>
  );
}
