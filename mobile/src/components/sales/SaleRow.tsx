import { isRefund, joinParts, type Sale } from '@muselet/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PAYMENT_METHOD_STYLES } from '../../constants/paymentMethods';
import { COLORS } from '../../constants/theme';
import { useLocale, type Locale } from '../../context/LocaleContext';
import type { SaleView } from '../../stores/saleHistory';
import { ListRow } from '../ui';

export function describeSaleStatus(
  sale: Pick<SaleView, 'originalSaleId' | 'status' | 'refunds'>,
  { t }: Locale,
): string {
  if (isRefund(sale)) return t('sales.statuses.refund');
  return t(
    `sales.statuses.${sale.status === 'paid' && sale.refunds.length > 0 ? 'partlyRefunded' : sale.status}`,
  );
}

export function describeSale(sale: Pick<Sale, 'originalSaleId' | 'number'>, { t }: Locale): string {
  return t(isRefund(sale) ? 'sales.refundNumber' : 'sales.saleNumber', { number: sale.number });
}

interface SaleRowProps {
  sale: Sale;
  /** Adds the date to the time, for a list that is not grouped by day. */
  hasDate?: boolean;
  note?: string | false;
  trailing?: ReactNode;
}

export function SaleRow({ sale, hasDate, note, trailing }: SaleRowProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { timeZone } = sale.receiptContext.shop;
  const methods = [...new Set(sale.payments.map(({ method }) => method))];
  const [firstMethod = 'voucher'] = methods;
  return (
    <ListRow
      icon={isRefund(sale) ? 'arrow-undo-outline' : PAYMENT_METHOD_STYLES[firstMethod].icon}
      tone={isRefund(sale) ? 'danger' : 'accent'}
      title={describeSale(sale, locale)}
      subtitle={joinParts([
        (hasDate ? format.dateTime : format.time)(sale.createdAt, timeZone),
        methods.map((method) => t(`common.methods.${method}`)).join(' + '),
        note,
      ])}
      value={format.money(sale.grossCents)}
      valueColor={isRefund(sale) ? COLORS.danger : undefined}
      trailing={trailing}
      onPress={() => router.push(`/sales/${sale.id}`)}
    />
  );
}
