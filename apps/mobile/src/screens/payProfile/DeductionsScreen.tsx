import {
  applyDeductionSettings,
  areDeductionsEqual,
  MIN_DATE,
  type CalendarDate,
  type DeductionSettings,
} from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ErrorText } from '../../components/ErrorText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { FormScreen } from '../../features/forms/FormScreen';
import { DeductionFields } from '../../features/profile/DeductionFields';
import { useDeductionsForm } from '../../features/profile/deductionsForm';
import { DeductionTotalError } from '../../features/profile/DeductionTotalError';
import { useAccount, useCurrentPeriod, useProfile } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useProfileFormCommit } from '../../hooks/useProfileFormCommit';
import { useLocale } from '../../locales/LocaleContext';
import type { ScreenProps } from '../../navigation/routes';
import { planProfileUpdate } from '../../services/records/profileEdits';

export function DeductionsScreen({ route }: ScreenProps<'Deductions'>): ReactElement {
  const { t } = useLocale();
  const { formatDay } = useDateLabels();
  const { readRecords } = useAccount();
  const profile = useProfile();
  const commitForm = useProfileFormCommit();
  const periodStart = useCurrentPeriod().start;
  const form = useDeductionsForm(profile);
  const { isDirty } = useFormState({ control: form.control });
  const guard = useLeaveGuard(isDirty);
  const [pendingSettings, setPendingSettings] = useState<DeductionSettings | null>(null);

  async function applySettings(
    settings: DeductionSettings,
    effectiveFrom: CalendarDate,
  ): Promise<void> {
    await commitForm(
      planProfileUpdate((storedProfile) =>
        applyDeductionSettings(storedProfile, settings, effectiveFrom),
      ),
    );
    setPendingSettings(null);
    guard.leaveScreen();
  }

  const openScopeDialog = form.handleSubmit((settings) => setPendingSettings(settings));
  const applyAction = useAsyncAction(applySettings);
  const saveAction = useAsyncAction(
    form.handleSubmit(async (settings) => {
      if (!isDirty || areDeductionsEqual(profile, settings)) return guard.leaveScreen();
      const earlierDays = await readRecords((records) => records.listDaysBefore(periodStart, 1));
      return earlierDays.length > 0
        ? setPendingSettings(settings)
        : applySettings(settings, MIN_DATE);
    }),
  );

  return (
    <FormScreen
      title={t('pay.deductions')}
      guard={guard}
      saveAction={saveAction}
      formError={<DeductionTotalError control={form.control} />}
    >
      <DeductionFields form={form} stub={route.params?.stub} />
      {profile.effectiveFrom && Boolean(profile.earlierDeductions?.length) && (
        <ListCard>
          <ListRow
            icon="time"
            tone="goal"
            title={t('deductions.effectiveSince', { date: formatDay(profile.effectiveFrom) })}
            subtitle={t('deductions.earlierVersions')}
            onPress={() => void openScopeDialog()}
          />
        </ListCard>
      )}
      {pendingSettings && (
        <Dialog
          icon="calendar"
          tone="goal"
          title={t('deductions.scopeTitle')}
          message={t('deductions.scopeMessage', { date: formatDay(periodStart) })}
          onCancel={() => setPendingSettings(null)}
        >
          <ErrorText message={applyAction.errorMessage} />
          <Button
            label={t('deductions.scopeCurrent')}
            onPress={() => applyAction.runAction(pendingSettings, periodStart)}
          />
          <Button
            variant="secondary"
            label={t('deductions.scopeAll')}
            onPress={() => applyAction.runAction(pendingSettings, MIN_DATE)}
          />
          <Button
            variant="link"
            tone="neutral"
            label={t('common.cancel')}
            onPress={() => setPendingSettings(null)}
          />
        </Dialog>
      )}
    </FormScreen>
  );
}
