import {
  calculateDayGross,
  formatCurrency,
  HOUR_KINDS,
  roundToCents,
  sumDecimals,
  type DayLog,
} from '@kilowage/core';
import type Big from 'big.js';
import type { Translate } from '../../../locales/messages';
import { formatHours } from '../../../locales/units';
import type { Html, HtmlContent } from '../../../services/export/html';
import { renderTable } from './renderTable';

export interface HoursRow {
  label: string;
  /** In the order of `HOUR_KINDS`. */
  hourCells?: string[];
  details: HtmlContent;
  gross: Big;
}

interface HoursTable {
  labelHeader: string;
  detailsHeader: string;
  totalLabel: string;
  rows: HoursRow[];
  /** The days that `rows` cover. */
  days: readonly DayLog[];
}

export function summarizeDays(t: Translate, label: string, days: readonly DayLog[]): HoursRow {
  return {
    label,
    hourCells: HOUR_KINDS.map((kind) =>
      formatHours(sumDecimals(days.map((day) => day[`${kind}Hours`]))),
    ),
    details: t('common.dayCount', { count: days.length }),
    gross: sumDecimals(days.map(calculateDayGross)),
  };
}

function listCells({ label, hourCells, details, gross }: HoursRow): HtmlContent[] {
  return [
    label,
    ...HOUR_KINDS.map((_, index) => hourCells?.[index]),
    details,
    formatCurrency(gross),
  ];
}

/** Hours and gross with a total, after a rounding row when the displayed amounts do not add up. */
export function renderHoursTable(
  t: Translate,
  { labelHeader, detailsHeader, totalLabel, rows, days }: HoursTable,
): Html {
  const totalRow = summarizeDays(t, totalLabel, days);
  const displayedSum = sumDecimals(rows.map(({ gross }) => roundToCents(gross)));
  const roundingRow: HoursRow = {
    label: t('breakdown.rounding'),
    details: t('breakdown.roundingDetail'),
    gross: roundToCents(totalRow.gross).minus(displayedSum),
  };
  return renderTable({
    columns: [
      { header: labelHeader, className: 'nowrap' },
      ...HOUR_KINDS.map((kind) => ({
        header: t(`hourKinds.${kind}`),
        className: `number ${kind}`,
      })),
      { header: detailsHeader, className: 'details' },
      { header: t('pay.grossShort'), className: 'number' },
    ],
    rows: (roundingRow.gross.eq(0) ? rows : [...rows, roundingRow]).map(listCells),
    totalRow: listCells(totalRow),
  });
}
