import { indexById, type RouteInput } from '@muselet/domain';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { usePagedQuery } from '../../hooks/useShopQuery';
import { fetchSalesPage } from '../../stores/saleHistory';
import { SyncStateBadge } from '../sync/SyncStateBadge';
import { Button, CardList, EmptyState, insertGroupTitles, Notice, QueryContent } from '../ui';
import { describeSaleStatus, SaleRow } from './SaleRow';

export function SalesList({ filter }: { filter: RouteInput<'listSales'> }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const query = usePagedQuery(['sales', filter], (runtime, before) =>
    fetchSalesPage(runtime, { ...filter, before }),
  );
  return (
    <QueryContent query={query}>
      {({ pages }) => {
        const sales = [...indexById(pages.flatMap((page) => page.sales)).values()];
        const isLocal = pages.some((page) => page.isLocal);
        if (sales.length === 0 && isLocal) {
          return (
            <EmptyState
              icon="cloud-offline-outline"
              tone="warning"
              title={t('common.offlineTitle')}
              message={t('sales.offlineNotice')}
            >
              <Button label={t('common.retry')} icon="refresh" onPress={() => query.refetch()} />
            </EmptyState>
          );
        }
        if (sales.length === 0) {
          const emptyMessage =
            Object.keys(filter).length === 0 ? t('sales.emptyMessage') : t('sales.noMatchMessage');
          return (
            <EmptyState icon="receipt-outline" title={t('sales.emptyTitle')} message={emptyMessage}>
              {Object.keys(filter).length === 0 && (
                <Button label={t('common.openRegister')} onPress={() => router.dismissTo('/')} />
              )}
            </EmptyState>
          );
        }
        return (
          <CardList
            rows={insertGroupTitles(sales, (sale) => format.dateTitle(sale.businessDay, 'full'))}
            getKey={(sale) => sale.id}
            renderRow={(sale) => (
              <SaleRow
                sale={sale}
                note={sale.refunds.length > 0 && describeSaleStatus(sale, locale)}
                trailing={<SyncStateBadge syncState={sale.syncState} />}
              />
            )}
            header={isLocal ? <Notice message={t('sales.offlineNotice')} /> : undefined}
            pager={query}
          />
        );
      }}
    </QueryContent>
  );
}
