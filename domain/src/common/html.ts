import { escape } from 'html-escaper';

/** Markup that is safe to embed. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | readonly Html[] | null;

function toMarkup(value: HtmlValue | undefined): string {
  if (value === null || value === undefined) return '';
  if (typeof value !== 'object') return escape(String(value));
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}

/** Template tag that escapes every interpolated string, so users' text stays text. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.map((text, index) => text + toMarkup(values[index])).join('') };
}
