import {
  formatCurrency,
  MAX_DATE,
  planBackdatedRaise,
  type CalendarDate,
  type HourlyRates,
} from '@kilowage/core';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { LoadState } from '../../components/LoadState';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/Toast';
import { ActionButton } from '../../features/forms/ActionButton';
import { DateField } from '../../features/forms/DateField';
import { describeRates } from '../../features/profile/describeProfile';
import { useCurrentPeriod, useProfile } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import { useLocale } from '../../locales/LocaleContext';

interface BackdatedRaiseSheetProps {
  rates: HourlyRates;
  applyRaise(startDate: CalendarDate): Promise<void>;
  onApplied(): void;
  onClose(): void;
}

export function BackdatedRaiseSheet({
  rates,
  applyRaise,
  onApplied,
  onClose,
}: BackdatedRaiseSheetProps): ReactElement {
  const { t } = useLocale();
  const showToast = useShowToast();
  const profile = useProfile();
  const [startDate, setStartDate] = useState(useCurrentPeriod().start);
  const query = useRecordQuery({
    key: `daysFrom/${startDate}`,
    load: (records) => records.listDays({ start: startDate, end: MAX_DATE }),
  });
  const plan = useMemo(
    () => query.data && planBackdatedRaise({ ...profile, ...rates }, query.data),
    [profile, rates, query.data],
  );
  const count = plan?.updatedDays.length ?? 0;

  const applyAction = useAsyncAction(async () => {
    await applyRaise(startDate);
    showToast({ message: t('raise.applied', { count }) });
    onClose();
    onApplied();
  });

  return (
    <Sheet
      title={t('raise.title')}
      onClose={onClose}
      footer={
        <>
          <ActionButton
            action={applyAction}
            label={t('raise.apply', { count })}
            isDisabled={count === 0}
          />
          <Button variant="link" tone="neutral" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text tone="neutral">{t('raise.message', { rates: describeRates(t, rates) })}</Text>
      <DateField label={t('raise.startDate')} value={startDate} onChange={setStartDate} />
      {plan ? (
        <Card tone="success" testID="raise-preview">
          <Text variant="label" tone="success">
            {t('raise.backPay')}
          </Text>
          <Figure variant="hero" value={formatCurrency(plan.backPay)} />
          <Text>{count > 0 ? t('raise.dayCount', { count }) : t('raise.noDays')}</Text>
          {plan.overrideDayCount > 0 && (
            <Caption>{t('raise.overrideDayCount', { count: plan.overrideDayCount })}</Caption>
          )}
          {plan.deletedSetDayCount > 0 && (
            <Caption>{t('raise.deletedSetDayCount', { count: plan.deletedSetDayCount })}</Caption>
          )}
        </Card>
      ) : (
        <LoadState {...query} />
      )}
    </Sheet>
  );
}
