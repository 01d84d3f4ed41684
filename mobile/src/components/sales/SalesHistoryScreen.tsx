import { addDays, indexById, type RouteInput } from '@muselet/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useToday } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/useShopQuery';
import { fetchSalesPage } from '../../stores/saleHistory';
import {
  Button,
  CardList,
  Centered,
  Chip,
  ChipBar,
  EmptyState,
  insertGroupTitles,
  Notice,
  QueryContent,
  Screen,
  SearchField,
} from '../ui';
import { describeSaleStatus, SaleRow, SyncStateBadge } from './SaleRow';

const RECEIPT_NUMBER_MAX_DIGITS = 9;

function SalesList({ filter }: { filter: RouteInput<'listSales'> }): ReactNode {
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

export function SalesHistoryScreen(): ReactNode {
  const { t, format } = useLocale();
  const { DatePicker } = useServices();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const [numberText, setNumberText] = useState('');
  const [day, setDay] = useState<string | null>(null);
  const [isPickingDay, setIsPickingDay] = useState(false);

  const number = Number(useDebouncedValue(numberText));
  const dayFilter = day === null ? {} : { businessDay: day };
  const isCustomDay = day !== null && day < yesterday;
  return (
    <Screen
      section="reports"
      title={t('sales.historyTitle')}
      search={
        <SearchField
          placeholder={t('sales.searchPlaceholder')}
          inputMode="numeric"
          query={numberText}
          onChange={(text) => setNumberText(text.replace(/\D/g, '').slice(0, RECEIPT_NUMBER_MAX_DIGITS))}
        />
      }
    >
      {number === 0 && (
        <Centered>
          <ChipBar>
            <Chip label={t('common.all')} isSelected={day === null} onPress={() => setDay(null)} />
            <Chip label={t('common.today')} isSelected={day === today} onPress={() => setDay(today)} />
            <Chip
              label={t('common.yesterday')}
              isSelected={day === yesterday}
              onPress={() => setDay(yesterday)}
            />
            <Chip
              label={isCustomDay ? format.date(day, 'medium') : t('common.date')}
              trailingIcon="calendar-outline"
              isSelected={isCustomDay}
              onPress={() => setIsPickingDay(true)}
            />
          </ChipBar>
        </Centered>
      )}
      <SalesList filter={number === 0 ? dayFilter : { number }} />
      {isPickingDay && (
        <DatePicker
          title={t('common.date')}
          date={day ?? today}
          maxDate={today}
          onSelect={setDay}
          onClose={() => setIsPickingDay(false)}
        />
      )}
    </Screen>
  );
}
