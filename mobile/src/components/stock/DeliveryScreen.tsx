import { filterByQuery, sumBy, type Item } from '@muselet/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useItem, useStockedItems } from '../../hooks/useCatalogue';
import { useLoadedValue } from '../../hooks/useLoadedValue';
import { loadStockDraft, type StockDraft } from '../../stores/stockDraft';
import { goBack } from '../../utils/navigation';
import { EmptyCatalogue } from '../items/EmptyCatalogue';
import { ItemRow } from '../items/ItemRow';
import { NoMatchingItem } from '../items/NoMatchingItem';
import { StockBadge } from '../items/StockBadge';
import {
  AmountRow,
  Button,
  Caption,
  CardList,
  Footer,
  insertGroupTitles,
  Screen,
  showToast,
  Skeleton,
} from '../ui';
import { DeliveryLineSheet } from './DeliveryLineSheet';
import { DiscardDraftButton } from './DiscardDraftButton';
import { DraftSearch } from './DraftSearch';

function DeliveryEditor({ draft }: { draft: StockDraft }): ReactNode {
  const { t, format } = useLocale();

  const items = useStockedItems();
  const { entriesByItemId } = useStore(draft.store);
  const [query, setQuery] = useState('');
  const [editedItemId, setEditedItemId] = useState(useLocalSearchParams<{ itemId?: string }>().itemId ?? '');
  const editedItem = useItem(editedItemId);

  const moves = [...entriesByItemId.values()].map(({ move }) => move);
  const unitCount = sumBy(moves, (move) => move.delta);
  const titles = { received: t('stock.inDelivery'), other: t('shell.tabs.catalogue') };
  const matches = filterByQuery(items, query);
  const isReceived = (item: Item): boolean => entriesByItemId.has(item.id);

  function renderRow(item: Item): ReactNode {
    const move = entriesByItemId.get(item.id)?.move;
    const cost = move?.costCents ? (
      <Caption>{t('stock.unitCost', { amount: format.money(move.costCents) })}</Caption>
    ) : null;
    return (
      <ItemRow
        item={item}
        value={move && format.signedInteger(move.delta)}
        valueColor={COLORS.success}
        trailing={move ? cost : <StockBadge item={item} />}
        onPress={() => setEditedItemId(item.id)}
      />
    );
  }

  async function confirmDelivery(): Promise<void> {
    await draft.confirm();
    showToast({ message: t('stock.received', { count: unitCount }) });
    goBack();
  }

  function closeSheet(): void {
    setEditedItemId('');
    setQuery('');
  }

  return (
    <Screen
      section="catalogue"
      title={t('stock.deliveryTitle')}
      subtitle={t('stock.deliveryHint')}
      actions={<DiscardDraftButton draft={draft} />}
      search={
        <DraftSearch
          query={query}
          onChange={setQuery}
          onScanItem={(item) => setEditedItemId(item.id)}
          isPaused={editedItem !== undefined}
          renderScannedItem={renderRow}
        />
      }
    >
      {items.length === 0 ? (
        <EmptyCatalogue />
      ) : (
        <CardList
          rows={insertGroupTitles(
            [...matches.filter(isReceived), ...matches.filter((item) => !isReceived(item))],
            (item) => (isReceived(item) ? titles.received : titles.other),
          )}
          getKey={(item) => item.id}
          renderRow={renderRow}
          scrollKey={query}
          emptyState={<NoMatchingItem query={query} />}
        />
      )}
      {moves.length > 0 && (
        <Footer>
          <AmountRow
            label={t('stock.deliveryTotal')}
            value={format.money(sumBy(moves, (move) => move.delta * (move.costCents ?? 0)))}
            isStrong
          />
          <Button
            label={t('stock.receiveUnits', { count: unitCount })}
            icon="checkmark-circle"
            onPress={confirmDelivery}
          />
        </Footer>
      )}
      {editedItem && (
        <DeliveryLineSheet key={editedItem.id} item={editedItem} draft={draft} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export function DeliveryScreen(): ReactNode {
  const { t } = useLocale();
  const runtime = useShopRuntime();
  const draft = useLoadedValue(() => loadStockDraft(runtime, 'delivery'));
  return draft === null ? (
    <Screen section="catalogue" title={t('stock.deliveryTitle')}>
      <Skeleton />
    </Screen>
  ) : (
    <DeliveryEditor draft={draft} />
  );
}
