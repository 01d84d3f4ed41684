import { formatInvoiceNumber, joinParts, toLocalTime, type Invoice } from '@muselet/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale, type Locale } from '../../context/LocaleContext';
import { useShop } from '../../context/ShopContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/useShopQuery';
import { Button, CardList, EmptyState, ListRow, NoResults, QueryContent, Screen, SearchField } from '../ui';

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
      onPress={() => router.push(`/invoices/${invoice.number}`)}
    />
  );
}

export function InvoicesScreen(): ReactNode {
  const { t } = useLocale();
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  const query = usePagedQuery(['invoices', q], ({ api }, before) =>
    api.request('listInvoices', { q, before }),
  );
  const emptyState = (
    <EmptyState
      icon="document-text-outline"
      title={t('invoices.emptyTitle')}
      message={t('invoices.emptyMessage')}
    >
      <Button label={t('sales.historyTitle')} onPress={() => router.navigate('/sales')} />
    </EmptyState>
  );
  return (
    <Screen
      section="reports"
      title={t('invoices.title')}
      search={<SearchField placeholder={t('invoices.searchPlaceholder')} query={text} onChange={setText} />}
    >
      <QueryContent query={query}>
        {({ pages }) => (
          <CardList
            rows={pages.flatMap((page) => page.invoices)}
            getKey={({ number }) => String(number)}
            renderRow={(invoice) => <InvoiceRow invoice={invoice} />}
            pager={query}
            emptyState={q === '' ? emptyState : <NoResults />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
