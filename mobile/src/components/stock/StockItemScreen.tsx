import {
  computeStockValueCents,
  indexById,
  joinParts,
  type Item,
  type StockHistoryEntry,
} from '@muselet/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useIsOwner, useShopRuntime } from '../../context/ShopContext';
import { useItem } from '../../hooks/useCatalogue';
import { usePagedQuery } from '../../hooks/useShopQuery';
import type { OutboxEntry } from '../../services/sync/outbox';
import { describeItem } from '../../utils/descriptions';
import { ItemThumbnail } from '../items/ItemThumbnail';
import {
  AmountRow,
  AppText,
  Button,
  Caption,
  Card,
  CardList,
  Column,
  Footer,
  InlineQueryStatus,
  insertGroupTitles,
  ListRow,
  NotFoundState,
  Row,
  Screen,
  type IconName,
} from '../ui';
import { AdjustmentSheet } from './AdjustmentSheet';
import { StockLevelBadge } from './StockScreen';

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

function StockSummary({ item }: { item: Item }): ReactNode {
  const { t, format } = useLocale();
  return (
    <Card>
      <Row gap="md">
        <ItemThumbnail itemId={item.id} />
        <Column isFlexible>
          <Caption>{t('stock.onHand')}</Caption>
          <AppText variant="amountLarge">{format.integer(item.stockQty)}</AppText>
        </Column>
        <StockLevelBadge item={item} />
      </Row>
      <AmountRow label={t('items.reorderLevel')} value={format.integer(item.reorderLevel)} />
      <AmountRow label={t('items.cost')} value={format.money(item.costCents)} />
      <AmountRow label={t('stock.valueAtCost')} value={format.money(computeStockValueCents([item]))} />
    </Card>
  );
}

function StockHistory({ item }: { item: Item }): ReactNode {
  const { t } = useLocale();
  const { entries } = useStore(useShopRuntime().outbox.store);
  const query = usePagedQuery(['stockMoves', item.id], ({ api }, before) =>
    api.request('listStockMoves', { id: item.id, before }),
  );
  const moves = indexById([
    ...listLocalMoves(entries, item.id),
    ...(query.data?.pages.flatMap((page) => page.moves) ?? []),
  ]);
  return (
    <CardList
      header={
        <>
          <StockSummary item={item} />
          <InlineQueryStatus query={query} emptyMessage={moves.size === 0 && t('stock.noMoves')} />
        </>
      }
      rows={insertGroupTitles([...moves.values()], () => t('stock.history'))}
      getKey={(move) => move.id}
      renderRow={(move) => <StockMoveRow move={move} />}
      pager={query}
    />
  );
}

export function StockItemScreen(): ReactNode {
  const { t, format } = useLocale();
  const isOwner = useIsOwner();
  const item = useItem(useLocalSearchParams<{ id: string }>().id);
  const [isAdjusting, setIsAdjusting] = useState(false);
  if (item === undefined)
    return (
      <Screen section="catalogue" title={t('shell.tabs.stock')}>
        <NotFoundState />
      </Screen>
    );
  return (
    <Screen section="catalogue" title={item.name} subtitle={describeItem(item, format) || undefined}>
      <StockHistory item={item} />
      <Footer>
        <Row>
          {isOwner && (
            <Button
              label={t('stock.adjust')}
              icon="options-outline"
              variant="tinted"
              isFlexible
              onPress={() => setIsAdjusting(true)}
            />
          )}
          <Button
            label={t('stock.delivery')}
            icon="download-outline"
            isFlexible
            onPress={() => router.navigate(`/delivery?itemId=${item.id}`)}
          />
        </Row>
      </Footer>
      {isAdjusting && <AdjustmentSheet item={item} onClose={() => setIsAdjusting(false)} />}
    </Screen>
  );
}
