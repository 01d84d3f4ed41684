import { sumBy } from '../common/collections';
import { renderTicketText, type Ticket } from './ticket';

/** 80 mm. */
const PAGE_WIDTH_POINTS = 227;
const LINE_HEIGHT_POINTS = 15;
const MARGIN_POINTS = 80;
const CHARACTERS_PER_LINE = 40;

/** Returns, in points, one page of roll paper that holds `ticket`. The height is an estimate from above. */
export function getTicketPageSize(ticket: Ticket): { width: number; height: number } {
  const lines = renderTicketText(ticket).split('\n');
  const lineCount = sumBy(lines, (line) => Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)));
  return { width: PAGE_WIDTH_POINTS, height: MARGIN_POINTS + lineCount * LINE_HEIGHT_POINTS };
}
