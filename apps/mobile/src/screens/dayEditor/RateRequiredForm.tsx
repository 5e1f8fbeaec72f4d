import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Text } from '../../components/Text';
import { FormScreen } from '../../features/forms/FormScreen';
import { RatesFields } from '../../features/profile/RatesFields';
import { useRatesForm } from '../../features/profile/ratesForm';
import { useProfile } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useProfileUpdate } from '../../hooks/useProfileUpdate';
import { useLocale } from '../../locales/LocaleContext';

/** Collects the rates that onboarding skipped. The editor replaces it once they are saved. */
export function RateRequiredForm(): ReactElement {
  const { t } = useLocale();
  const updateProfile = useProfileUpdate();
  const form = useRatesForm(useProfile());
  const guard = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const saveAction = useAsyncAction(
    form.handleSubmit((rates) => updateProfile((profile) => ({ ...profile, ...rates }))),
  );
  return (
    <FormScreen
      title={t('onboarding.rates.title')}
      guard={guard}
      saveAction={saveAction}
      saveLabel={t('common.continue')}
    >
      <Text tone="neutral">{t('dayEditor.rateRequired')}</Text>
      <RatesFields form={form} />
    </FormScreen>
  );
}
