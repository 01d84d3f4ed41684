import { CONTENT_TYPES } from '@muselet/domain';
import axios from 'axios';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createDownloadError } from '../api/httpApi';
import type { Download, FileSharing } from '../services';
import { writeTicketPdf } from './printer';

/** iOS identifies a file's type by its UTI, and Android by its MIME type. */
const SHARE_OPTIONS = {
  pdf: { mimeType: CONTENT_TYPES.pdf, UTI: 'com.adobe.pdf' },
  xlsx: { mimeType: CONTENT_TYPES.xlsx, UTI: 'org.openxmlformats.spreadsheetml.sheet' },
};

/** expo-file-system gives the status only in its message, as "HTTP 401". */
function parseHttpStatus({ message }: Error): number {
  return Number(/HTTP (\d{3})/.exec(message)?.[1] ?? 0);
}

/** Uses a task, which waits 60 seconds for data. On Android, `File.downloadFileAsync` times out after 10. */
function downloadFile(url: string, file: File, { headers, signal, onProgress }: Download): Promise<unknown> {
  const task = File.createDownloadTask(url, file, {
    headers,
    signal,
    // A background session on iOS waits for a network instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  });
  return new Promise((resolve, reject) => {
    task.downloadAsync().then(resolve, (error: Error) => reject(createDownloadError(parseHttpStatus(error))));
    // On Android, a task that is cancelled between two chunks never settles.
    signal.addEventListener('abort', () => reject(new Error('The download was aborted by its signal')));
  });
}

export function createFileSharing(apiUrl: string): FileSharing {
  return {
    async shareTicket(ticket, fileName) {
      const file = new File(Paths.cache, fileName);
      await new File(await writeTicketPdf(ticket)).move(file, { overwrite: true });
      await shareAsync(file.uri, SHARE_OPTIONS.pdf);
    },

    // The native module writes the response straight to disk, so a large file never enters JavaScript memory.
    async shareDownload(download) {
      const file = new File(Paths.cache, download.fileName);
      await downloadFile(axios.getUri({ baseURL: apiUrl, url: download.path }), file, download);
      await shareAsync(file.uri, SHARE_OPTIONS[download.fileType]);
    },
  };
}
