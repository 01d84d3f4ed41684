import type { Language } from '../common/language';
import { joinParts } from '../common/text';

export interface TicketRow {
  label: string;
  value?: string;
  /** A smaller line under the label. */
  detail?: string;
  emphasis?: 'strong' | 'total' | 'warning';
}

export interface TicketSection {
  heading?: string;
  rows: TicketRow[];
}

/** A receipt or report. The screen, the printer and email all render this one model. */
export interface Ticket {
  language: Language;
  /** Names the document in a subject line or a file name. */
  name: string;
  overline?: string;
  title: string;
  subtitleLines: string[];
  /** A framed mention such as "Duplicate". */
  stamp?: string;
  sections: TicketSection[];
  footerLines: string[];
}

export function listTicketSections(ticket: Ticket): TicketSection[] {
  return ticket.sections.filter((section) => section.rows.length > 0);
}

export function renderTicketText(ticket: Ticket): string {
  const sectionBlocks = listTicketSections(ticket).map(({ heading, rows }) => [
    heading,
    ...rows.flatMap(({ label, value, detail }) => [joinParts([label, value], '  '), detail]),
  ]);
  const blocks = [
    [ticket.overline, ticket.title, ...ticket.subtitleLines, ticket.stamp],
    ...sectionBlocks,
    ticket.footerLines,
  ];
  return joinParts(
    blocks.map((lines) => joinParts(lines, '\n')),
    '\n\n',
  );
}
