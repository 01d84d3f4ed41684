import { formatInvoiceNumber, type Invoice } from '@muselet/domain';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useLocale, type Locale } from '../../context/LocaleContext';
import { ListRow } from '../ui';

export function describeInvoice(
  { number, creditedNumber }: Pick<Invoice, 'number' | 'creditedNumber'>,
  { t }: Locale,
): string {
  return `${creditedNumber === null ? t('invoices.invoice') : t('invoices.creditNote')} ${formatInvoiceNumber(number)}`;
}

export function InvoiceRow({ invoice }: { invoice: Invoice }): ReactNode {
  const locale = useLocale();

  return (
    <ListRow
      icon="document-text-outline"
      tone={invoice.creditedNumber === null ? 'accent' : 'danger'}
      title={invoice.buyer.name}
      subtitle={describeInvoice(invoice, locale)}
      value={locale.format.money(invoice.grossCents)}

      onPress={() => router.push(`/invoices/${invoice.number}`)}
    />
  );
}
