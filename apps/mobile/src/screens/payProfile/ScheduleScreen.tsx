import type { ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { FormScreen } from '../../features/forms/FormScreen';
import { ScheduleFields, useScheduleForm } from '../../features/profile/ScheduleFields';
import { useProfile, useToday } from '../../hooks/storeContexts';
import { useFormSave } from '../../hooks/useFormSave';
import { useProfileFormCommit } from '../../hooks/useProfileFormCommit';
import { useLocale } from '../../locales/LocaleContext';
import { planScheduleChange } from '../../services/records/profileEdits';

export function ScheduleScreen(): ReactElement {
  const { t } = useLocale();
  const commitForm = useProfileFormCommit();
  const today = useToday();
  const form = useScheduleForm(useProfile());
  const formSave = useFormSave(form, (schedule) => commitForm(planScheduleChange(schedule, today)));
  return (
    <FormScreen title={t('schedule.title')} {...formSave}>
      <ScheduleFields control={form.control} />
      <Caption align="center">{t('schedule.regroupHint')}</Caption>
    </FormScreen>
  );
}
