import type { CalendarDate } from '@kilowage/core';
import type { Locale } from '../../../locales/createLocale';
import { formatExportName, type ExportRecords } from '../../../services/export/exportRecords';
import { html } from '../../../services/export/html';
import { describeScope } from '../describeScope';
import { renderDays } from './renderDays';
import { renderEstimate } from './renderEstimate';
import { renderStub } from './renderStubs';
import { renderYear } from './renderYear';
import { STATEMENT_STYLE } from './statementStyle';

interface Statement extends ExportRecords {
  email: string;
  today: CalendarDate;
}

/** The self-contained HTML document from which the PDF is printed. */
export function renderStatement(locale: Locale, statement: Statement): string {
  const { scope, days, stubs, estimate, email, today } = statement;
  const { t, formatDate, language } = locale;
  const title = describeScope(locale, scope);
  const details =
    'year' in scope
      ? renderYear(locale, statement)
      : [stubs.map((stub) => renderStub(locale, stub)), renderDays(locale, { title, days })];
  return html`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${formatExportName(scope)}</title>
        ${STATEMENT_STYLE}
      </head>
      <body>
        <header class="title">
          <div>
            <h2><span class="brand">${t('common.appName')}</span> ${t('statement.title')}</h2>
            <h1>${title}</h1>
          </div>
          <div class="byline">
            <h2>${t('statement.ownEstimate')}</h2>
            <p>${email}</p>
            <p>${t('statement.createdOn', { date: formatDate(today, 'dayWithYear') })}</p>
          </div>
        </header>
        <p class="footnote">${t('statement.disclaimer')}</p>
        ${renderEstimate(t, estimate)} ${details}
      </body>
    </html>`.markup;
}
