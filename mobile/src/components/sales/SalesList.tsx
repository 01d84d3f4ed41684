import { indexById, type RouteInput } from '@muselet/domain';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { usePagedQuery } from '../../hooks/useShopQuery';
import { fetchSalesPage } from '../../stores/saleHistory';
import { SyncStateBadge } from '../sync/SyncStateBadge';
import { Button, EmptyState, insertGroupTitles, Notice, QueryContent, QueryError, TableList } from '../ui';
import { describeSaleStatus } from './saleDescriptions';
import { SaleRow } from './SaleRow';
import { useSalesTable } from './useSalesTable';

function NoSales({ isFiltered }: { isFiltered: boolean }): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('sales.emptyTitle')}
      message={isFiltered ? t('sales.noMatchMessage') : t('sales.emptyMessage')}
    >
      {!isFiltered && <Button label={t('common.openRegister')} onPress={() => router.dismissTo('/')} />}
    </EmptyState>
  );
}

export function SalesList({ filter }: { filter: RouteInput<'listSales'> }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const table = useSalesTable();
  const query = usePagedQuery(['sales', filter], (runtime, before) =>
    fetchSalesPage(runtime, { ...filter, before }),
  );
  return (
    <QueryContent query={query} skeleton="table">
      {({ pages }) => {
        const sales = [...indexById(pages.flatMap((page) => page.sales)).values()];
        const serverError = pages[0]?.serverError ?? null;
        if (sales.length === 0 && serverError !== null)
          return <QueryError error={serverError} refetch={query.refetch} />;
        return (
          <TableList
            table={table}
            rows={insertGroupTitles(sales, (sale) => format.dateTitle(sale.businessDay, 'full'))}
            getKey={(sale) => sale.id}
            renderRow={(sale) => (
              <SaleRow
                sale={sale}
                note={sale.refunds.length > 0 && describeSaleStatus(sale, locale)}
                trailing={<SyncStateBadge syncState={sale.syncState} />}
              />
            )}
            emptyState={<NoSales isFiltered={Object.keys(filter).length > 0} />}
            header={serverError ? <Notice message={t('sales.offlineNotice')} /> : undefined}
            pager={query}
          />
        );
      }}
    </QueryContent>
  );
}
