import { html, type Html, type HtmlContent } from '../../../services/export/html';

export interface TableColumn {
  header: string;
  className?: string;
}

export interface Table {
  columns: TableColumn[];
  rows: HtmlContent[][];
  totalRow?: HtmlContent[];
}

export function renderTable({ columns, rows, totalRow }: Table): Html {
  const renderCells = (cells: HtmlContent[]): Html[] =>
    columns.map(({ className }, index) => html`<td class="${className}">${cells[index]}</td>`);
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ header, className }) => html`<th class="${className}">${header}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${renderCells(cells)}
          </tr>`,
      )}
      ${
        totalRow &&
        html`<tr class="total">
          ${renderCells(totalRow)}
        </tr>`
      }
    </tbody>
  </table>`;
}
