import { getTicketPageSize, renderTicketHtml, type Ticket } from '@muselet/domain';
import { printAsync, printToFileAsync } from 'expo-print';
import { AppError } from '../appError';
import type { Printer } from '../services';

/** iOS rejects with this code when the print dialog is dismissed. Android resolves as soon as the dialog opens. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** Returns the URI of a PDF in the cache directory. */
export async function writeTicketPdf(ticket: Ticket): Promise<string> {
  const { uri } = await printToFileAsync({
    html: renderTicketHtml(ticket),
    ...getTicketPageSize(ticket),
    // Android would scale the text by the device's font size, and the ticket would overflow its page.
    textZoom: 100,
  });
  return uri;
}

export const nativePrinter: Printer = {
  async print(ticket) {
    try {
      // The PDF comes first: Android's print dialog would lay HTML out for its own paper size.
      await printAsync({ uri: await writeTicketPdf(ticket) });
      return true;
    } catch (error) {
      if ((error as { code?: string }).code === CANCELLED_ERROR_CODE) return false;
      throw new AppError('print_failed', { cause: error });
    }
  },
};
