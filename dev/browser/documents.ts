import { renderTicketHtml } from '@muselet/domain';
import type { FileSharing, Printer } from '@muselet/mobile/src/services/services';

/** Opens the browser's print dialog, which can also save a PDF. */
function printHtml(markup: string): void {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    srcdoc: markup,
    hidden: true,
  });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

export const browserPrinter: Printer = {
  print(ticket) {
    printHtml(renderTicketHtml(ticket));
    return Promise.resolve(true);
  },
};

export const browserFileSharing: FileSharing = {
  shareTicket: (ticket) => Promise.resolve(printHtml(renderTicketHtml(ticket))),
};
