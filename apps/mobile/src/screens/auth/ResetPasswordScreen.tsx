import { passwordResetRequestSchema } from '@kilowage/core';
import type { ReactElement } from 'react';
import { FormEmailField, FormPasswordField } from '../../components/form/CredentialFields';
import { FormTextField } from '../../components/form/FormTextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { FormScreen } from '../../features/forms/FormScreen';
import { createRefusalHandler } from '../../features/forms/refusalHandler';
import { useSessionStore } from '../../hooks/storeContexts';
import { useFormSave } from '../../hooks/useFormSave';
import { useLocale } from '../../locales/LocaleContext';
import type { ScreenProps } from '../../navigation/routes';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useLocale();
  const form = useSchemaForm(passwordResetRequestSchema, {
    email: route.params.email,
    recoveryCode: '',
    newPassword: '',
  });
  const { control } = form;
  const resetPassword = useSessionStore((state) => state.resetPassword);
  const formSave = useFormSave(form, (request) =>
    resetPassword(request).catch(
      createRefusalHandler(form.setError, { common_password: 'newPassword' }),
    ),
  );
  return (
    <FormScreen title={t('auth.resetPassword')} saveLabel={t('auth.resetPassword')} {...formSave}>
      <ListCard tone="warning">
        <ListRow
          icon="key"
          tone="warning"
          title={t('auth.resetTitle')}
          subtitle={t('auth.resetMessage')}
        />
      </ListCard>
      <FormEmailField
        control={control}
        name="email"
        onSubmitEditing={() => form.setFocus('recoveryCode')}
      />
      <FormTextField
        control={control}
        name="recoveryCode"
        label={t('auth.recoveryCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormPasswordField
        isNew
        control={control}
        name="newPassword"
        label={t('auth.newPassword')}
        onSubmitEditing={() => formSave.saveAction.runAction()}
      />
    </FormScreen>
  );
}
