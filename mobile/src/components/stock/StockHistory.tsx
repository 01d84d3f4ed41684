import { indexById, joinParts, type Item, type StockHistoryEntry } from '@muselet/domain';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useStore } from 'zustand';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { usePagedQuery } from '../../hooks/useShopQuery';
import type { OutboxEntry } from '../../services/sync/outbox';
import { HistoryList, InlineQueryStatus, ListRow, type IconName } from '../ui';
import { StockSummary } from './StockSummary';

const MOVE_ICONS: Record<StockHistoryEntry['reason'], IconName> = {
  sale: 'cart-outline',
  refund: 'arrow-undo-outline',
  receipt: 'download-outline',
  adjust: 'wine-outline',
  count: 'clipboard-outline',
};

/** The moves of `itemId` that this device has not sent yet, latest first. */
function listLocalMoves(entries: readonly OutboxEntry[], itemId: string): StockHistoryEntry[] {
  const moves = entries.flatMap(({ record, syncState }): StockHistoryEntry[] => {
    if (syncState !== 'local') return [];
    if (record.type === 'stockMove') return [{ ...record.data, saleId: null }];
    if (record.type !== 'sale') return [];
    const { id: saleId, createdAt: at, memberId, stockMoves } = record.data;
    return stockMoves.map((move) => ({ ...move, saleId, at, memberId, costCents: null }));
  });
  return moves.filter((move) => move.itemId === itemId).reverse();
}

function StockMoveRow({ move }: { move: StockHistoryEntry }): ReactNode {
  const { t, format } = useLocale();
  const { shop, memberNames } = useStore(useShopRuntime().profile);
  const { saleId, costCents } = move;
  return (
    <ListRow
      icon={MOVE_ICONS[move.reason]}
      tone={move.reason === 'adjust' ? 'warning' : 'accent'}
      title={t(`stock.reasons.${move.adjustmentReason ?? move.reason}`)}
      subtitle={joinParts([
        format.dateTime(move.at, shop.timeZone),
        memberNames[move.memberId],
        costCents !== null && t('stock.unitCost', { amount: format.money(costCents) }),
      ])}
      value={format.signedInteger(move.delta)}
      valueColor={move.delta > 0 ? COLORS.success : undefined}
      onPress={saleId === null ? undefined : () => router.navigate(`/sales/${saleId}`)}
    />
  );
}

export function StockHistory({ item }: { item: Item }): ReactNode {
  const { t } = useLocale();
  const { entries } = useStore(useShopRuntime().outbox.store);
  const query = usePagedQuery(['stockMoves', item.id], ({ api }, before) =>
    api.request('listStockMoves', { id: item.id, before }),
  );
  const moves = indexById([
    ...listLocalMoves(entries, item.id),
    ...(query.data?.pages.flatMap((page) => page.moves) ?? []),
  ]);
  const hasMoves = query.data !== undefined && moves.size > 0;

  return (
    <HistoryList
      summary={<StockSummary item={item} />}
      header={
        hasMoves ? undefined : (
          <InlineQueryStatus
            query={query}
            errorTitle={t('common.historyErrorTitle')}
            emptyMessage={t('stock.noMoves')}
          />
        )
      }
      rows={[...moves.values()]}
      getKey={(move) => move.id}
      renderRow={(move) => <StockMoveRow move={move} />}
      pager={query}
    />
  );
}
