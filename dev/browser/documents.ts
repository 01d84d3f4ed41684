import { renderTicketHtml } from '@muselet/domain';
import { createDownloadError } from '@muselet/mobile/src/services/api/httpApi';
import type { FileSharing, Printer } from '@muselet/mobile/src/services/services';
import axios, { type AxiosError } from 'axios';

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

/** The browser's download stands for the share sheet. */
export function createBrowserFileSharing(apiUrl: string): FileSharing {
  return {
    shareTicket: (ticket) => Promise.resolve(printHtml(renderTicketHtml(ticket))),
    async shareDownload({ path, headers, fileName, onProgress, signal }) {
      const { data } = await axios
        .get<Blob>(apiUrl + path, {
          headers,
          signal,
          responseType: 'blob',
          onDownloadProgress: ({ loaded }) => onProgress(loaded),
        })
        .catch((error: AxiosError) => Promise.reject(createDownloadError(error.response?.status ?? 0)));
      Object.assign(document.createElement('a'), {
        href: URL.createObjectURL(data),
        download: fileName,
      }).click();
    },
  };
}
