import {
  calculateDayGross,
  calculateKindPay,
  createExtraLines,
  EXTRA_TYPES,
  getHourlyRate,
  getTotalHours,
  HOUR_KINDS,
  sumDecimals,
  sumLineAmounts,
  type DayLog,
  type ExtraLine,
  type HourKind,
} from '@kilowage/core';
import Big from 'big.js';
import Papa from 'papaparse';
import type { MessageKey, Translate } from '../../locales/messages';
import { joinDetails } from '../../locales/units';

/** Text that a spreadsheet could evaluate. Papa Parse prefixes a match with an apostrophe. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

type CellValue = Big | number | string | null | undefined;
type Column = [header: string, getValue: (day: DayLog) => CellValue];

function sumExtras(day: DayLog, predicate: (line: ExtraLine) => boolean): Big {
  return sumLineAmounts(createExtraLines(day).filter(predicate));
}

function sumNonTaxable(day: DayLog): Big {
  return sumExtras(day, ({ taxable }) => !taxable);
}

function sumMiles({ extras }: DayLog): Big {
  return sumDecimals(
    extras.filter(({ type }) => type === 'mileage').map(({ miles }) => miles ?? 0),
  );
}

function createColumns(t: Translate): Column[] {
  const createKindColumns = (
    headerKey: MessageKey,
    getValue: (day: DayLog, kind: HourKind) => CellValue,
  ): Column[] =>
    HOUR_KINDS.map((kind) => [
      t(headerKey, { kind: t(`hourKinds.${kind}`) }),
      (day) => getValue(day, kind),
    ]);
  return [
    [t('exportColumns.date'), (day) => day.date],
    ...createKindColumns('common.kindHours', (day, kind) => day[`${kind}Hours`]),
    [t('exportColumns.totalHours'), getTotalHours],
    ...createKindColumns('exportColumns.kindRate', (day, kind) =>
      getHourlyRate(day.rateSnapshot, kind),
    ),
    ...createKindColumns('exportColumns.kindPay', calculateKindPay),
    ...EXTRA_TYPES.map((type): Column => [
      t(`extraTypes.${type}`),
      (day) => sumExtras(day, ({ kind }) => kind === type),
    ]),
    [t('extras.miles'), sumMiles],
    [t('mileage.rate'), (day) => day.rateSnapshot.mileageRate],
    [t('pay.taxable'), (day) => calculateDayGross(day).minus(sumNonTaxable(day))],
    [t('pay.nonTaxable'), sumNonTaxable],
    [t('pay.estimatedGross'), calculateDayGross],
    [t('dayEditor.rateSet'), (day) => day.rateSnapshot.rateSetName],
    [t('exportColumns.extraLabels'), (day) => joinDetails(day.extras.map(({ label }) => label))],
    [t('exportColumns.note'), (day) => day.note],
  ];
}

/** Amounts are not rounded, so that a column adds up to the app's total. */
function formatCell(value: CellValue): CellValue {
  return value instanceof Big ? value.toFixed() : value;
}

/** One row for each of `days`. Excel needs the byte-order mark to decode the file as UTF-8. */
export function createCsv(t: Translate, days: readonly DayLog[]): string {
  const columns = createColumns(t);
  const fields = columns.map(([header]) => header);
  const data = days.map((day) => columns.map(([, getValue]) => formatCell(getValue(day))));
  return `\uFEFF${Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN })}`;
}
