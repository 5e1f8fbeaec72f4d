import {
  calculateDayGross,
  createHoursLines,
  HOUR_KINDS,
  type DayLog,
  type Extra,
  type Rates,
} from '@kilowage/core';
import type { Locale } from '../../../locales/createLocale';
import { describeBreakdownLine } from '../../../locales/describeBreakdownLine';
import type { Translate } from '../../../locales/messages';
import { joinDetails } from '../../../locales/units';
import { html } from '../../../services/export/html';
import { describeExtraAmount } from '../../days/describeDay';
import type { HoursRow } from './renderHoursTable';
import { CELL_PADDING, LINE_HEIGHT } from './statementStyle';

export const NON_TAXABLE_MARK = '*';
/** A low estimate for the details column, to allow for word wrapping. */
const CHARACTERS_PER_LINE = 42;

function describeExtra(t: Translate, extra: Extra, rates: Rates): string {
  const amount = describeExtraAmount(extra, rates);
  return [
    t(`extraTypes.${extra.type}`),
    extra.label && `(${extra.label})`,
    extra.taxable ? amount : `${amount}${NON_TAXABLE_MARK}`,
  ]
    .filter(Boolean)
    .join(' ');
}

function describePayDetails(t: Translate, { extras, rateSnapshot }: DayLog): string {
  return joinDetails([
    rateSnapshot.rateSetName,
    ...extras.map((extra) => describeExtra(t, extra, rateSnapshot)),
  ]);
}

export function createDayRow({ t, formatDate }: Locale, day: DayLog): HoursRow {
  const hoursLines = createHoursLines(day);
  return {
    label: formatDate(day.date, 'day'),
    hourCells: HOUR_KINDS.map((kind) => {
      const line = hoursLines.find((candidate) => candidate.kind === kind);
      return line ? describeBreakdownLine(t, line).detail : '';
    }),
    details: [
      html`<p>${describePayDetails(t, day)}</p>`,
      html`<p class="note neutral">${day.note}</p>`,
    ],
    gross: calculateDayGross(day),
  };
}

/** In CSS pixels, with the row's border. */
export function estimateDayRowHeight(t: Translate, day: DayLog): number {
  const lineCount = [describePayDetails(t, day), day.note]
    .flatMap((text) => (text ? text.split('\n') : []))
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)), 0);
  return Math.max(1, lineCount) * LINE_HEIGHT + 2 * CELL_PADDING + 1;
}
