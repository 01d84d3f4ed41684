import { isRefund, joinParts, type Sale } from '@muselet/domain';
import type { ReactNode } from 'react';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { ListRow } from '../ui';
import { describeSaleMethods, describeSaleRow } from './saleDescriptions';

interface SaleRowProps {
  sale: Sale;
  /** Adds the date to the time, for a list that is not grouped by day. */
  hasDate?: boolean;
  note?: string | false;
  trailing?: ReactNode;
}

export function SaleRow({ sale, hasDate, note, trailing }: SaleRowProps): ReactNode {
  const locale = useLocale();
  const { format } = locale;
  const { timeZone } = sale.receiptContext.shop;
  return (
    <ListRow
      {...describeSaleRow(sale, locale)}
      subtitle={joinParts([
        (hasDate ? format.dateTime : format.time)(sale.createdAt, timeZone),
        describeSaleMethods(sale, locale),
        note,
      ])}
      value={format.money(sale.grossCents)}
      valueColor={isRefund(sale) ? COLORS.danger : undefined}
      trailing={trailing}
    />
  );
}
