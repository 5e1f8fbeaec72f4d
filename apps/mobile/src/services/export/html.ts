/** Markup in which all interpolated text is escaped. */
export interface Html {
  readonly markup: string;
}

export type HtmlContent = Html | string | number | false | null | undefined | HtmlContent[];

function renderContent(content: HtmlContent): string {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content === 'object') return content.markup;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value except the result of another `html` template. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return {
    markup: literals.map((literal, index) => literal + renderContent(values[index])).join(''),
  };
}
