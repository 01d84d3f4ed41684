import { isRefund, type Sale } from '@muselet/domain';
import { router } from 'expo-router';
import { PAYMENT_METHOD_STYLES } from '../../constants/paymentMethods';
import { type Locale } from '../../context/LocaleContext';
import type { SaleView } from '../../stores/saleHistory';
import { type ListRowProps } from '../ui';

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

export function describeSaleMethods({ payments }: Sale, { t }: Locale): string {
  return [...new Set(payments.map(({ method }) => t(`common.methods.${method}`)))].join(' + ');
}

/** Returns the icon, title and action of a sale's row. */
export function describeSaleRow(sale: Sale, locale: Locale): ListRowProps {
  const firstMethod = sale.payments[0]?.method ?? 'voucher';
  return {
    icon: isRefund(sale) ? 'arrow-undo-outline' : PAYMENT_METHOD_STYLES[firstMethod].icon,
    tone: isRefund(sale) ? 'danger' : 'accent',
    title: describeSale(sale, locale),
    onPress: () => router.push(`/sales/${sale.id}`),
  };
}
