import {
  addDays,
  getPayPeriod,
  payScheduleSchema,
  PERIOD_TYPES,
  type PaySchedule,
} from '@kilowage/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { useSchemaForm, type SchemaForm } from '../../components/form/useSchemaForm';
import { OptionList } from '../../components/OptionList';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/storeContexts';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useLocale } from '../../locales/LocaleContext';
import { DateField } from '../forms/DateField';
import { describeSchedule } from './describeProfile';

type ScheduleForm = SchemaForm<typeof payScheduleSchema>;

export function useScheduleForm({ periodType, periodAnchor }: PaySchedule): ScheduleForm {
  return useSchemaForm(payScheduleSchema, { periodType, periodAnchor });
}

export function ScheduleFields({ control }: Pick<ScheduleForm, 'control'>): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { formatPeriod } = useDateLabels();
  const { value: periodType, onChange: setPeriodType } = useController({
    control,
    name: 'periodType',
  }).field;
  const { value: periodAnchor, onChange: setPeriodAnchor } = useController({
    control,
    name: 'periodAnchor',
  }).field;
  const schedule = { periodType, periodAnchor };
  const period = getPayPeriod(schedule, useToday());
  return (
    <>
      <OptionList
        label={t('schedule.length')}
        options={PERIOD_TYPES.map((value) => ({
          value,
          label: t(`schedule.types.${value}`),
          detail: t(`schedule.typeDetails.${value}`),
        }))}
        value={periodType}
        onChange={setPeriodType}
      />
      {periodType !== 'semimonthly' && (
        <DateField label={t('schedule.anchor')} value={periodAnchor} onChange={setPeriodAnchor} />
      )}
      <Card tone="goal" gap="xs" testID="period-preview">
        <Text variant="label" tone="goal">
          {t('schedule.currentPeriod')}
        </Text>
        <Text variant="figure">{formatPeriod(period)}</Text>
        <Caption>
          {t('schedule.nextPeriod', {
            schedule: describeSchedule(locale, schedule),
            period: formatPeriod(getPayPeriod(schedule, addDays(period.end, 1))),
          })}
        </Caption>
      </Card>
    </>
  );
}
