const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Markup that `html` interpolates without escaping. */
export interface Markup {
  source: string;
}

type HtmlValue = string | number | Markup | null | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === null) return '';
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"]/g, (character) => ESCAPES[character] ?? character);
  }
  return 'source' in value ? value.source : value.map(renderValue).join('');
}

/** Template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return {
    source: strings.map((text, index) => text + renderValue(values[index] ?? null)).join(''),
  };
}
