import { buildFileName, type Ticket } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { IconButton } from '../ui';

/** Print and Share, for a header. */
export function TicketActions({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useLocale();
  const { printer, fileSharing } = useServices();
  const fileName = buildFileName([ticket.overline ?? '', ticket.name], 'pdf');
  return (
    <>
      <IconButton
        icon="print-outline"
        variant="header"
        label={t('common.print')}
        onPress={() => printer.print(ticket)}
      />
      <IconButton
        icon="share-outline"
        variant="header"
        label={t('common.sharePdf')}
        onPress={() => fileSharing.shareTicket(ticket, fileName)}
      />
    </>
  );
}
