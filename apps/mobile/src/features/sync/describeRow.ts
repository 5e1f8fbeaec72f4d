import { formatCurrency, parsePayStubKey, type EntityRow } from '@kilowage/core';
import type { Locale } from '../../locales/createLocale';
import { joinDetails } from '../../locales/units';
import type { RowData, RowKey } from '../../services/database/rowCodec';
import { describeDay } from '../days/describeDay';
import { formatGoalAmount } from '../goals/describeGoal';
import { describeDeductions, describeRates, describeSchedule } from '../profile/describeProfile';

/** Names a row for the worker: `Thu, Nov 19, 2026` or `Pay profile`. */
export function describeRowKey(
  { t, formatDate, formatRange }: Locale,
  { entity, key }: RowKey,
): string {
  switch (entity) {
    case 'dayLog':
      return formatDate(key, 'dayWithYear');
    case 'goal':
      return t('sync.goalRow', { date: formatDate(key, 'dayWithYear') });
    case 'payStub':
      return t('sync.payStubRow', { period: formatRange(parsePayStubKey(key)) });
    case 'payProfile':
      return t('sync.profileRow');
    default:
      return key;
  }
}

/** Summarizes one version of a row. */
export function describeRowData(locale: Locale, { entity }: RowKey, data: RowData): string {
  const { t } = locale;
  if (data === null) return t('sync.deletedVersion');
  const row = { entity, data } as EntityRow;
  switch (row.entity) {
    case 'dayLog':
      return describeDay(t, row.data);
    case 'goal':
      return formatGoalAmount(row.data.type, row.data.target);
    case 'payStub':
      return formatCurrency(row.data.grossEarnings);
    case 'payProfile':
      return joinDetails([
        describeRates(t, row.data),
        describeDeductions(t, row.data),
        describeSchedule(locale, row.data),
      ]);
  }
}
