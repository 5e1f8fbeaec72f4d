import type { ReactElement } from 'react';
import { z } from 'zod';
import { MessageCard } from '../../components/MessageCard';
import { FormMoneyField } from '../../components/form/FormTextField';
import { formatMoneyInput } from '../../components/form/inputText';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { FormScreen } from '../../features/forms/FormScreen';
import { mileageRateInputSchema } from '../../features/profile/ratesForm';
import { useProfile } from '../../hooks/storeContexts';
import { useFormSave } from '../../hooks/useFormSave';
import { useProfileFormCommit } from '../../hooks/useProfileFormCommit';
import { useLocale } from '../../locales/LocaleContext';
import { planProfileUpdate } from '../../services/records/profileEdits';

const mileageFormSchema = z.object({ mileageRate: mileageRateInputSchema });

export function MileageRateScreen(): ReactElement {
  const { t } = useLocale();
  const commitForm = useProfileFormCommit();
  const form = useSchemaForm(mileageFormSchema, {
    mileageRate: formatMoneyInput(useProfile().mileageRate),
  });
  const formSave = useFormSave(form, (fields) =>
    commitForm(planProfileUpdate((profile) => ({ ...profile, ...fields }))),
  );
  return (
    <FormScreen title={t('mileage.rate')} {...formSave}>
      <MessageCard
        icon="car"
        tone="extras"
        title={t('mileage.question')}
        message={t('mileage.message')}
      >
        <FormMoneyField
          control={form.control}
          name="mileageRate"
          label={t('mileage.rate')}
          isLabelHidden
          suffix={t('mileage.perMile')}
        />
      </MessageCard>
    </FormScreen>
  );
}
