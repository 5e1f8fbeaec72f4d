import type { DayLog } from '@kilowage/core';
import type { Locale } from '../../../locales/createLocale';
import type { ExportRecords } from '../../../services/export/exportRecords';
import { html, type Html } from '../../../services/export/html';
import { renderDays, type DayGroup } from './renderDays';
import { renderHoursTable, summarizeDays } from './renderHoursTable';
import { renderSectionHeader } from './renderSectionHeader';
import { renderYearStubs } from './renderStubs';

function groupDaysByMonth({ formatDate }: Locale, sortedDays: readonly DayLog[]): DayGroup[] {
  const months: DayGroup[] = [];
  for (const day of sortedDays) {
    const title = formatDate(day.date, 'monthYear');
    const lastMonth = months.at(-1);
    if (lastMonth?.title === title) lastMonth.days.push(day);
    else months.push({ title, days: [day] });
  }
  return months;
}

/** A table of monthly totals, the pay stubs, then each month's days from a new page. */
export function renderYear(locale: Locale, { days, stubs }: ExportRecords): Html {
  const { t } = locale;
  const months = groupDaysByMonth(locale, days);
  const table = renderHoursTable(t, {
    labelHeader: t('exportColumns.month'),
    detailsHeader: t('breakdown.days'),
    totalLabel: t('statement.total'),
    rows: months.map((month) => summarizeDays(t, month.title, month.days)),
    days,
  });
  return html`<section>
      ${renderSectionHeader(t, t('statement.months'))} ${table}
      <p class="footnote">${t('breakdown.yearFootnote')}</p>
    </section>
    ${renderYearStubs(locale, stubs)}
    ${months.map((month) => renderDays(locale, month, { startsNewPage: true }))}`;
}
