import {
  addDays,
  getAdjacentDate,
  getPayPeriod,
  type CalendarDate,
  type DateRange,
  type PaySchedule,
} from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { OptionList } from '../../components/OptionList';
import { Pager } from '../../components/Pager';
import { Sheet } from '../../components/Sheet';
import { DatePicker } from '../../features/forms/DatePicker';
import { useCurrentPeriod, useProfile } from '../../hooks/storeContexts';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useLocale } from '../../locales/LocaleContext';

const RECENT_PERIOD_COUNT = 8;

function listRecentPeriods(schedule: PaySchedule, latestPeriod: DateRange): DateRange[] {
  const periods: DateRange[] = [];
  for (
    let period = latestPeriod;
    periods.length < RECENT_PERIOD_COUNT;
    period = getPayPeriod(schedule, addDays(period.start, -1))
  ) {
    periods.push(period);
  }
  return periods;
}

export interface PeriodSelection {
  /** A date in `period`. */
  date: CalendarDate;
  period: DateRange;
  onChange(date: CalendarDate): void;
}

export function PeriodPicker({ date, period, onChange }: PeriodSelection): ReactElement {
  const { t } = useLocale();
  const { formatPeriod } = useDateLabels();
  const profile = useProfile();
  const currentPeriod = useCurrentPeriod();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);

  function describeRelativePeriod({ start, end }: DateRange): string | undefined {
    if (start === currentPeriod.start) return t('log.currentPeriod');
    if (start > currentPeriod.start) return t('log.futurePeriod');
    return addDays(end, 1) === currentPeriod.start ? t('log.lastPeriod') : undefined;
  }

  function selectDate(newDate: CalendarDate): void {
    setIsSheetOpen(false);
    onChange(newDate);
  }

  return (
    <>
      <Pager
        title={formatPeriod(period)}
        subtitle={describeRelativePeriod(period)}
        previous={{ label: t('log.previousPeriod'), value: getAdjacentDate(period, -1) }}
        next={{ label: t('log.nextPeriod'), value: getAdjacentDate(period, 1) }}
        onChange={onChange}
        onPressTitle={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('log.choosePeriod')}
          onClose={() => setIsSheetOpen(false)}
          footer={
            <Button
              variant="tinted"
              icon="calendar-outline"
              label={t('log.goToDate')}
              onPress={() => setIsDatePickerOpen(true)}
            />
          }
        >
          <OptionList
            label={t('log.choosePeriod')}
            options={listRecentPeriods(profile, currentPeriod).map((option) => ({
              value: option.end,
              label: formatPeriod(option),
              detail: describeRelativePeriod(option),
            }))}
            value={period.end}
            onChange={selectDate}
          />
          {isDatePickerOpen && (
            <DatePicker
              title={t('common.chooseDate')}
              value={date}
              onSelect={selectDate}
              onClose={() => setIsDatePickerOpen(false)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
