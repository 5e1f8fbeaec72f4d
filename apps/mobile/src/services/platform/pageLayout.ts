/** US Letter with half-inch margins, in points. */
export const PAGE_LAYOUT = { width: 612, height: 792, margin: 36 } as const;

/** For renderers that take the page size and margins from CSS. */
export function appendPageStyle(html: string): string {
  const { width, height, margin } = PAGE_LAYOUT;
  return `${html}<style>@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }</style>`;
}
