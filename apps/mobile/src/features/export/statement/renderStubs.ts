import { filterDifferingLines } from '@kilowage/core';
import type { Locale } from '../../../locales/createLocale';
import { html, type Html, type HtmlContent } from '../../../services/export/html';
import type { CheckedStub } from '../../../services/records/recordQueries';
import { describeStubLine, describeStubResult } from '../../payStubs/describeStub';
import { renderSectionHeader } from './renderSectionHeader';
import { renderTable } from './renderTable';

export function renderStub({ t, formatRange }: Locale, { period, comparison }: CheckedStub): Html {
  const { tone, title, message } = describeStubResult(t, comparison);
  const { payLines, hoursLines, withholdingLines, netLines } = comparison;
  const table = renderTable({
    columns: [
      { header: t('sync.payStubRow', { period: formatRange(period) }) },
      { header: t('payStub.logged'), className: 'number' },
      { header: t('payStub.onStub'), className: 'number' },
      { header: t('exportColumns.difference'), className: 'number' },
    ],
    rows: [...payLines, ...hoursLines, ...withholdingLines, ...netLines].map((line) => {
      const { label, logged, paid, result, isEstimate } = describeStubLine(t, line);
      const isDiscrepancy = !isEstimate && line.status !== 'matches';
      return [label, logged, paid, isDiscrepancy ? html`<strong>${result}</strong>` : result];
    }),
  });
  return html`<section>
    <header>
      <h2 class="nowrap ${tone}">${title}</h2>
      <p>${message}</p>
    </header>
    ${table}
  </section>`;
}

function hasDiscrepancy({ comparison }: CheckedStub): boolean {
  return filterDifferingLines([...comparison.payLines, ...comparison.hoursLines]).length > 0;
}

/** Counts the stubs whose pay and hours match the log, and shows the others in full. */
export function renderYearStubs(locale: Locale, stubs: readonly CheckedStub[]): HtmlContent {
  if (stubs.length === 0) return null;
  const { t } = locale;
  const differingStubs = stubs.filter(hasDiscrepancy);
  const count = stubs.length - differingStubs.length;
  return html`<section>
    ${renderSectionHeader(t, t('statement.stubs'))}
    ${count > 0 && html`<p class="success">${t('statement.matchingStubs', { count })}</p>`}
    ${differingStubs.map((stub) => renderStub(locale, stub))}
  </section>`;
}
