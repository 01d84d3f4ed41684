import { toLocalTime } from '@muselet/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useShop } from '../../context/ShopContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/useShopQuery';
import {
  Button,
  CardList,
  EmptyState,
  insertGroupTitles,
  NoResults,
  QueryContent,
  Screen,
  SearchField,
} from '../ui';
import { InvoiceRow } from './InvoiceRow';

export function InvoicesScreen(): ReactNode {
  const { t, format } = useLocale();
  const { timeZone } = useShop();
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
            rows={insertGroupTitles(
              pages.flatMap((page) => page.invoices),
              ({ issuedAt }) => format.dateTitle(toLocalTime(issuedAt, timeZone).date, 'full'),
            )}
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
