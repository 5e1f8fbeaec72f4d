import {
  createBreakdown,
  formatCurrency,
  type BreakdownSection,
  type PayEstimate,
} from '@kilowage/core';
import { describeBreakdownLine } from '../../../locales/describeBreakdownLine';
import type { Translate } from '../../../locales/messages';
import { formatHours } from '../../../locales/units';
import { html, type Html } from '../../../services/export/html';
import { renderTable } from './renderTable';

function renderFigure(label: string, value: string, tone?: 'success'): Html {
  return html`<p class="figure ${tone}">${label} <strong>${value}</strong></p>`;
}

function listTotalCells(t: Translate, { totalKey, total }: BreakdownSection): string[] {
  return [t(`breakdown.${totalKey}`), formatCurrency(total)];
}

/** The total of `previousSection` is the first row, so that each table adds up by itself. */
function renderBreakdownSection(
  t: Translate,
  section: BreakdownSection,
  previousSection?: BreakdownSection,
): Html {
  const lineRows = section.lines.map((line) => {
    const { label, detail } = describeBreakdownLine(t, line);
    return [html`${label} <span class="neutral">${detail}</span>`, formatCurrency(line.amount)];
  });
  const table = renderTable({
    columns: [
      { header: t(`statement.sections.${section.totalKey}`) },
      { header: t('common.amount'), className: 'number' },
    ],
    rows: previousSection ? [listTotalCells(t, previousSection), ...lineRows] : lineRows,
    totalRow: listTotalCells(t, section),
  });
  return html`<div>${table}</div>`;
}

/** The headline figures and the breakdown of `estimate`. */
export function renderEstimate(t: Translate, estimate: PayEstimate): Html {
  const figures = [
    renderFigure(t('pay.hours'), formatHours(estimate.totalHours)),
    renderFigure(t('pay.estimatedGross'), formatCurrency(estimate.gross)),
    renderFigure(t('pay.deductionsShort'), formatCurrency(estimate.deductions)),
    renderFigure(t('pay.estimatedTakeHome'), formatCurrency(estimate.takeHome), 'success'),
  ];
  const tables = createBreakdown(estimate).map((section, index, sections) =>
    renderBreakdownSection(t, section, sections[index - 1]),
  );
  return html`<section class="columns">${figures}</section>
    <section class="columns">${tables}</section>`;
}
