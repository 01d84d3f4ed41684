import { joinParts, type RejectedSale, type TicketRow } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale, type Locale } from '../../context/LocaleContext';
import { SyncStateBadge } from '../sync/SyncStateBadge';
import { ListRow } from '../ui';

export function describeRejectedSale(sale: RejectedSale, { t, format }: Locale): TicketRow {
  const tenders = sale.payments.map(
    ({ method, amountCents }) => `${t(`common.methods.${method}`)} ${format.money(amountCents)}`,
  );
  return {
    label: sale.number === null ? t('sales.sale') : t('sales.receiptNumber', { number: sale.number }),
    value: sale.grossCents === null ? undefined : format.money(sale.grossCents),
    detail: joinParts([t(`sync.rejectionCodes.${sale.code}`), ...tenders]),
  };
}

export function RejectedSaleRow({ sale }: { sale: RejectedSale }): ReactNode {
  const { label, value, detail } = describeRejectedSale(sale, useLocale());
  return (
    <ListRow
      icon="close-circle-outline"
      tone="danger"
      title={label}
      subtitle={detail}
      value={value}
      trailing={<SyncStateBadge syncState="error" />}
    />
  );
}
