import { CONTENT_TYPES } from '@muselet/domain';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createDownloadError } from '../api/httpApi';
import type { FileSharing } from '../services';
import { writeTicketPdf } from './printer';

/** iOS identifies a file's type by its UTI, and Android by its MIME type. */
const SHARE_OPTIONS = {
  pdf: { mimeType: CONTENT_TYPES.pdf, UTI: 'com.adobe.pdf' },
  xlsx: { mimeType: CONTENT_TYPES.xlsx, UTI: 'org.openxmlformats.spreadsheetml.sheet' },
};

/** expo-file-system gives the HTTP status only in its message: "response has status 401", or "status: 401". */
function throwDownloadError(error: Error): never {
  throw createDownloadError(Number(/has status:? (\d{3})/.exec(error.message)?.[1] ?? 0));
}

export function createFileSharing(apiUrl: string): FileSharing {
  return {
    async shareTicket(ticket, fileName) {
      const file = new File(Paths.cache, fileName);
      await new File(await writeTicketPdf(ticket)).move(file, { overwrite: true });
      await shareAsync(file.uri, SHARE_OPTIONS.pdf);
    },

    // The native module writes the response straight to disk, so a large file never enters JavaScript memory.
    async shareDownload({ path, headers, fileName, fileType, onProgress, signal }) {
      const file = new File(Paths.cache, fileName);
      await File.downloadFileAsync(apiUrl + path, file, {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      }).catch(throwDownloadError);
      await shareAsync(file.uri, SHARE_OPTIONS[fileType]);
    },
  };
}
