import MarkdownIt from 'markdown-it';
import type { Html } from '../common/html';

// Bold, italic, lists, links and line breaks only. Any HTML in the body stays text.
const markdown = new MarkdownIt('zero', { breaks: true, linkify: true }).enable([
  'emphasis',
  'list',
  'link',
  'linkify',
  'newline',
  'escape',
]);
markdown.validateLink = (url) => /^(https?:\/\/|mailto:|tel:)/i.test(url);

type Token = ReturnType<typeof markdown.parse>[number];

export interface BodySpan {
  text: string;
  isBold: boolean;
  isItalic: boolean;
  isLink: boolean;
}

export interface BodyParagraph {
  /** The bullet or number of a list item, or null. */
  marker: string | null;
  spans: BodySpan[];
}

function toSpans(tokens: readonly Token[]): BodySpan[] {
  const openTags: string[] = [];
  const spans: BodySpan[] = [];
  for (const { nesting, tag, content } of tokens) {
    if (nesting === 1) openTags.push(tag);
    else if (nesting === -1) openTags.pop();
    else
      spans.push({
        text: tag === 'br' ? '\n' : content,
        isBold: openTags.includes('strong'),
        isItalic: openTags.includes('em'),
        isLink: openTags.includes('a'),
      });
  }
  return spans;
}

/** Returns the inline tokens of each paragraph. Items are numbered as in HTML: from the first number typed. */
function listParagraphs(body: string): { marker: string | null; tokens: Token[] }[] {
  const paragraphs = [];
  /** For each open list, the number of its latest item. */
  const itemNumbers: number[] = [];
  let marker: string | null = null;
  for (const token of markdown.parse(body, {})) {
    if (token.type.endsWith('list_open')) itemNumbers.push(Number(token.attrGet('start') ?? 1) - 1);
    if (token.type.endsWith('list_close')) itemNumbers.pop();
    if (token.type === 'list_item_open') {
      const itemNumber = (itemNumbers.pop() ?? 0) + 1;
      itemNumbers.push(itemNumber);
      marker = token.info === '' ? '•' : `${itemNumber}.`;
    }
    if (token.type === 'inline') paragraphs.push({ marker, tokens: token.children ?? [] });
    if (token.nesting === -1) marker = null;
  }
  return paragraphs;
}

function toPlainText(tokens: readonly Token[]): string {
  let text = '';
  let linkSuffix = '';
  for (const token of tokens) {
    if (token.type === 'link_open')
      linkSuffix = token.markup === 'linkify' ? '' : ` (${token.attrGet('href')})`;
    else if (token.type === 'link_close') text += linkSuffix;
    else text += token.tag === 'br' ? '\n' : token.content;
  }
  return text;
}

/** Returns the structure of `body`, for the app's preview. */
export function parseCampaignBody(body: string): BodyParagraph[] {
  return listParagraphs(body).map(({ marker, tokens }) => ({ marker, spans: toSpans(tokens) }));
}

export function renderCampaignBody(body: string): Html {
  return { markup: markdown.render(body) };
}

/** Renders the text part of a message: no formatting marks, and each link followed by its URL. */
export function renderCampaignText(body: string): string {
  return listParagraphs(body)
    .map(({ marker, tokens }) => (marker === null ? '\n\n' : `\n${marker} `) + toPlainText(tokens))
    .join('')
    .trim();
}
