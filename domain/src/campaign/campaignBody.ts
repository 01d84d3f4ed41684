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

/** Returns the structure of `body`, for the app's preview. */
export function parseCampaignBody(body: string): BodyParagraph[] {
  const paragraphs: BodyParagraph[] = [];
  let marker: string | null = null;
  for (const { type, info, children } of markdown.parse(body, {})) {
    if (type === 'list_item_open') marker = info === '' ? '•' : `${info}.`;
    if (type !== 'inline') continue;
    paragraphs.push({ marker, spans: toSpans(children ?? []) });
    marker = null;
  }
  return paragraphs;
}

export function renderCampaignBody(body: string): Html {
  return { markup: markdown.render(body) };
}
