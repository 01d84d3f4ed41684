import { joinParts, type Customer, type PointsEntry, type SaleDetail } from '@muselet/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { usePagedQuery } from '../../hooks/useShopQuery';
import { SaleRow } from '../sales/SaleRow';
import { Chip, HistoryList, InlineQueryStatus, ListRow, Row } from '../ui';
import { CustomerProfile } from './CustomerProfile';
import { FavoriteItems } from './FavoriteItems';

function PointsRow({ entry }: { entry: PointsEntry }): ReactNode {
  const { t, format } = useLocale();
  const { shop, memberNames } = useStore(useShopRuntime().profile);
  const { saleId } = entry;
  return (
    <ListRow
      icon={saleId === null ? 'create-outline' : 'star-outline'}
      title={
        saleId === null
          ? entry.reason || t('customers.openingPoints')
          : t('sales.receiptNumber', { number: entry.saleNumber })
      }
      subtitle={joinParts([format.dateTime(entry.at, shop.timeZone), memberNames[entry.memberId]])}
      value={format.signedInteger(entry.delta)}
      valueColor={entry.delta > 0 ? COLORS.success : undefined}
      onPress={saleId === null ? undefined : () => router.push(`/sales/${saleId}`)}
    />
  );
}

export function CustomerHistory({ customer }: { customer: Customer }): ReactNode {
  const { t } = useLocale();
  const { id } = customer;
  const [showsPoints, setShowsPoints] = useState(false);
  const query = usePagedQuery<{ rows: (SaleDetail | PointsEntry)[]; nextCursor: number | null }>(
    ['customerHistory', id, showsPoints],
    async ({ api }, before) => {
      const page = await (showsPoints
        ? api.request('listPointsHistory', { id, before })
        : api.request('listSales', { customerId: id, before }));
      return { rows: 'sales' in page ? page.sales : page.entries, nextCursor: page.nextCursor };
    },
  );
  const rows = query.data?.pages.flatMap((page) => page.rows) ?? [];

  return (
    <HistoryList
      summary={
        <>
          <CustomerProfile customer={customer} />
          <FavoriteItems customerId={id} />
        </>
      }
      header={
        <>
          <Row>
            <Chip
              label={t('customers.purchases')}
              isFlexible
              isSelected={!showsPoints}
              onPress={() => setShowsPoints(false)}
            />
            <Chip
              label={t('customers.pointsHistory')}
              isFlexible
              isSelected={showsPoints}
              onPress={() => setShowsPoints(true)}
            />
          </Row>
          <InlineQueryStatus
            query={query}
            errorTitle={t('common.historyErrorTitle')}
            emptyMessage={rows.length === 0 && t('customers.noHistory')}
          />
        </>
      }
      rows={rows}
      getKey={(row) => String(row.revision)}
      renderRow={(row) =>
        'lines' in row ? (
          <SaleRow sale={row} hasDate note={row.lines.map((line) => line.name).join(', ')} />
        ) : (
          <PointsRow entry={row} />
        )
      }
      pager={query}
    />
  );
}
