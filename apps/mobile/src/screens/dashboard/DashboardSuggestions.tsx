import { addDays, getPayPeriod, MAX_DATE, type DateRange } from '@kilowage/core';
import type { ReactElement } from 'react';
import { ErrorText } from '../../components/ErrorText';
import { Notice } from '../../components/Notice';
import { useProfile, useRecordStore } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDateLabels } from '../../hooks/useDateLabels';
import { usePeriodRecords } from '../../hooks/usePayRecords';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import { useLocale } from '../../locales/LocaleContext';
import { useRootNavigation } from '../../navigation/routes';

const RECOVERY_SUGGESTION_DAY_COUNT = 3;

/** Optional next steps, shown below the figures until they are taken or dismissed. */
export function DashboardSuggestions({
  currentPeriod,
}: {
  currentPeriod: DateRange;
}): ReactElement {
  const { t } = useLocale();
  const { formatPeriod } = useDateLabels();
  const { navigate } = useRootNavigation();
  const preferences = useRecordStore((state) => state.preferences);
  const dismissAction = useAsyncAction(useRecordStore((state) => state.updatePreferences));
  const period = getPayPeriod(useProfile(), addDays(currentPeriod.start, -1));
  const endedPeriod = usePeriodRecords(period).data;
  const latestDays = useRecordQuery({
    key: 'latestDays',
    load: (records) => records.listDaysBefore(addDays(MAX_DATE, 1), RECOVERY_SUGGESTION_DAY_COUNT),
  }).data;
  const hasUncheckedPeriod =
    endedPeriod !== undefined && endedPeriod.days.length > 0 && endedPeriod.stubs.length === 0;
  return (
    <>
      {hasUncheckedPeriod && preferences.dismissedStubPeriodStart !== period.start && (
        <Notice
          icon="receipt"
          tone="warning"
          title={t('dashboard.stubTitle', { period: formatPeriod(period) })}
          message={t('payStub.checkHint')}
          action={{ label: t('payStub.check'), onPress: () => navigate('PayStub', { period }) }}
          secondaryAction={{
            label: t('common.dismiss'),
            onPress: () => dismissAction.runAction({ dismissedStubPeriodStart: period.start }),
          }}
        />
      )}
      {latestDays?.length === RECOVERY_SUGGESTION_DAY_COUNT &&
        !preferences.isRecoverySuggestionDismissed && (
          <Notice
            icon="key"
            tone="accent"
            title={t('dashboard.recoveryTitle')}
            message={t('account.recoveryHint')}
            action={{
              label: t('account.createRecoveryCode'),
              onPress: () => navigate('RecoveryCode'),
            }}
            secondaryAction={{
              label: t('common.dismiss'),
              onPress: () => dismissAction.runAction({ isRecoverySuggestionDismissed: true }),
            }}
          />
        )}
      <ErrorText message={dismissAction.errorMessage} />
    </>
  );
}
