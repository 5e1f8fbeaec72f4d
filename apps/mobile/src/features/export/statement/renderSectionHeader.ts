import type { Translate } from '../../../locales/messages';
import { joinDetails } from '../../../locales/units';
import { html, type Html } from '../../../services/export/html';

/** Repeats the estimate notice, because a page can be separated from the first one. */
export function renderSectionHeader(t: Translate, title: string): Html {
  return html`<header>
    <h2>${title}</h2>
    <p class="neutral">${joinDetails([t('common.appName'), t('statement.ownEstimate')])}</p>
  </header>`;
}
