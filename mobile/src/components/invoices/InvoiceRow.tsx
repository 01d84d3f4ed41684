import { formatInvoiceNumber, joinParts, toLocalTime, type Invoice } from '@muselet/domain';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useLocale, type Locale } from '../../context/LocaleContext';
import { useShop } from '../../context/ShopContext';
import { ListRow } from '../ui';

export function describeInvoice(
  { number, creditedNumber }: Pick<Invoice, 'number' | 'creditedNumber'>,
  { t }: Locale,
): string {
  return `${creditedNumber === null ? t('invoices.invoice') : t('invoices.creditNote')} ${formatInvoiceNumber(number)}`;
}

export function InvoiceRow({ invoice }: { invoice: Invoice }): ReactNode {
  const locale = useLocale();
  const issuedOn = toLocalTime(invoice.issuedAt, useShop().timeZone).date;
  return (
    <ListRow
      icon="document-text-outline"
      tone={invoice.creditedNumber === null ? 'accent' : 'danger'}
      title={invoice.buyer.name}
      subtitle={joinParts([describeInvoice(invoice, locale), locale.format.date(issuedOn, 'medium')])}
      value={locale.format.money(invoice.grossCents)}
      hasChevron
      onPress={() => router.push(`/invoices/${invoice.number}`)}
    />
  );
}
