import type { DayLog } from '@kilowage/core';
import type { Locale } from '../../../locales/createLocale';
import { html, type Html } from '../../../services/export/html';
import { paginateItems } from '../../../services/export/paginateItems';
import { createDayRow, estimateDayRowHeight, NON_TAXABLE_MARK } from './dayRows';
import { renderHoursTable } from './renderHoursTable';
import { renderSectionHeader } from './renderSectionHeader';

/** The height that a page leaves for rows beside its headers and totals, in CSS pixels. */
const PAGE_ROWS_HEIGHT = 780;

export interface DayGroup {
  title: string;
  days: DayLog[];
}

/** iOS prints a `thead` only once, so the days are split into tables that each fit on a page. */
export function renderDays(
  locale: Locale,
  { title, days }: DayGroup,
  { startsNewPage = false } = {},
): Html[] {
  const { t } = locale;
  const pages = paginateItems(days, (day) => estimateDayRowHeight(t, day), PAGE_ROWS_HEIGHT);
  return pages.map((pageDays, pageIndex) => {
    const table = renderHoursTable(t, {
      labelHeader: t('exportColumns.date'),
      detailsHeader: t('exportColumns.details'),
      totalLabel: t(pages.length > 1 ? 'statement.subtotal' : 'statement.total'),
      rows: pageDays.map((day) => createDayRow(locale, day)),
      days: pageDays,
    });
    const hasNonTaxable = pageDays.some(({ extras }) => extras.some(({ taxable }) => !taxable));
    return html`<section class="${(startsNewPage || pageIndex > 0) && 'new-page'}">
      ${renderSectionHeader(t, pageIndex > 0 ? t('statement.continued', { title }) : title)}
      ${table}
      ${hasNonTaxable && html`<p class="footnote">${NON_TAXABLE_MARK} ${t('pay.nonTaxable')}</p>`}
    </section>`;
  });
}
