import { HOUR_KINDS } from '@kilowage/core';
import { html } from '../../../services/export/html';
import { fixedColors, lightTheme, type Tone } from '../../../theme/palette';

/** In CSS pixels. */
export const LINE_HEIGHT = 14;
export const CELL_PADDING = 3;

const { text, border, background, tones } = lightTheme;
const PRINTED_TONES: Tone[] = [...HOUR_KINDS, 'success', 'warning', 'danger', 'neutral'];

export const STATEMENT_STYLE = html`<style>
  * { box-sizing: border-box; margin: 0; }
  body {
    font: 11px/${LINE_HEIGHT}px -apple-system, Roboto, Helvetica, Arial, sans-serif;
    color: ${text};
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
  }
  h1 { font-size: 26px; line-height: 34px; letter-spacing: -0.4px; }
  h2 { font-size: 14px; line-height: 20px; }
  section { padding-top: 16px; page-break-inside: avoid; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tr { page-break-inside: avoid; }
  th, td {
    padding: ${CELL_PADDING}px 4px;
    border-bottom: 1px solid ${border};
    text-align: left;
    vertical-align: top;
  }
  th { background: ${background}; }
  .total td { border-top: 2px solid ${text}; border-bottom: 0; font-weight: bold; }
  .number { text-align: right; }
  .number, .nowrap { white-space: nowrap; }
  .details { width: 40%; padding-left: 16px; }
  .note { white-space: pre-wrap; }
  .footnote { padding-top: 6px; font-size: 10px; color: ${tones.neutral.text}; }
  .new-page { page-break-before: always; padding-top: 0; }
  .title { padding-bottom: 8px; border-bottom: 3px solid ${fixedColors.primary}; }
  .byline { max-width: 45%; line-height: 16px; text-align: right; }
  .brand { color: ${fixedColors.primary}; }
  .columns { display: flex; gap: 12px; }
  .columns > * { flex: 1; min-width: 0; }
  .figure { padding: 9px 12px; border: 1px solid ${border}; border-radius: 10px; }
  .figure strong { display: block; font-size: 18px; line-height: 24px; }
  .figure.success { border-color: ${tones.success.border}; background: ${tones.success.tint}; }
  ${PRINTED_TONES.map((tone) => `.${tone} { color: ${tones[tone].text}; }`)}
</style>`;
