import { html, type Html } from '../common/html';
import { listTicketSections, type Ticket, type TicketRow, type TicketSection } from './ticket';

function renderRow({ label, value, detail, emphasis }: TicketRow): Html {
  return html`<table role="presentation" class="${emphasis ?? ''}">
      <tr>
        <td>${label}</td>
        <td class="value">${value ?? ''}</td>
      </tr>
    </table>
    ${detail === undefined ? null : html`<p class="detail">${detail}</p>`}`;
}

function renderSection({ heading, rows }: TicketSection): Html {
  return html`<div class="section">
    ${heading === undefined ? null : html`<h2>${heading}</h2>`}${rows.map(renderRow)}
  </div>`;
}

function renderLines(lines: readonly string[]): Html[] {
  return lines.map((line) => html`<p class="line">${line}</p>`);
}

/** Renders in black and white, within the 72 mm that an 80 mm printer can print. */
export function renderTicketHtml(ticket: Ticket): string {
  const { language, name, overline, title, subtitleLines, stamp, footerLines } = ticket;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${name}</title>
        <style>
          @page {
            margin: 0;
          }
          body {
            margin: 0;
            background: #fff;
            color: #000;
          }
          .ticket {
            width: 90%;
            max-width: 72mm;
            margin: 0 auto;
            padding: 5mm 0;
            font:
              12px/16px Helvetica,
              Arial,
              sans-serif;
            overflow-wrap: anywhere;
          }
          h1 {
            margin: 0 0 4px;
            font:
              bold 20px/24px Georgia,
              serif;
            text-align: center;
          }
          h2 {
            margin: 0;
            font-size: 10px;
            letter-spacing: 0.5px;
            text-transform: uppercase;
          }
          p {
            margin: 0;
          }
          table {
            width: 100%;
            border-collapse: collapse;
            font: inherit;
          }
          td {
            padding: 1px 0;
            vertical-align: top;
          }
          .line {
            text-align: center;
            white-space: pre-line;
          }
          .stamp {
            margin-top: 8px;
            padding: 3px;
            border: 1px solid #000;
            font-weight: bold;
            text-align: center;
          }
          .section {
            margin-top: 8px;
            padding-top: 8px;
            border-top: 1px dashed #000;
          }
          .value {
            padding-left: 8px;
            text-align: right;
            white-space: nowrap;
          }
          .detail {
            padding-left: 8px;
            font-size: 11px;
          }
          .strong,
          .warning,
          .total {
            font-weight: bold;
          }
          .total {
            font-size: 16px;
            line-height: 22px;
          }
        </style>
      </head>
      <body>
        <div class="ticket">
          ${renderLines(overline === undefined ? [] : [overline])}
          <h1>${title}</h1>
          ${renderLines(subtitleLines)} ${stamp === undefined ? null : html`<p class="stamp">${stamp}</p>`}
          ${listTicketSections(ticket).map(renderSection)}
          ${footerLines.length === 0 ? null : html`<div class="section">${renderLines(footerLines)}</div>`}
        </div>
      </body>
    </html>`.markup;
}
