import { EMPTY_LINK_URL } from '@muselet/domain';

export interface TextSelection {
  start: number;
  end: number;
}

const FORMATTERS = {
  bold: (text: string): string => `**${text}**`,
  italic: (text: string): string => `*${text}*`,
  list: (text: string): string => text.replace(/^/gm, '- '),
  link: (text: string): string => `[${text}](${EMPTY_LINK_URL})`,
};
export type BodyFormat = keyof typeof FORMATTERS;

/** Returns `body` with its `selection` marked up. With nothing selected, `sampleText` is inserted. */
export function applyBodyFormat(
  body: string,
  { start, end }: TextSelection,
  format: BodyFormat,
  sampleText: string,
): string {
  const before = body.slice(0, start);
  const selected = body.slice(start, end);
  const lineBreak = format === 'list' && before !== '' && !before.endsWith('\n') ? '\n' : '';
  // Markdown ignores a mark that is next to a space, so the marks go inside the selection's spaces.
  const marked = selected.replace(selected.trim(), (text) => FORMATTERS[format](text || sampleText));
  return before + lineBreak + marked + body.slice(end);
}
