import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from '../services';
import { writeTicketPdf } from './printer';

export const nativeFileSharing: FileSharing = {
  async shareTicket(ticket, fileName) {
    const file = new File(Paths.cache, fileName);
    await new File(await writeTicketPdf(ticket)).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
