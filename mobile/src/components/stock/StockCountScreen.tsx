import { filterByQuery, joinParts, type Item } from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useCategories, useItem, useStockedItems } from '../../hooks/useCatalogue';
import { useLoadedValue } from '../../hooks/useLoadedValue';
import { ignoreError } from '../../services/appError';
import { buildCountEntry, getDraftQty, loadStockDraft, type StockDraft } from '../../stores/stockDraft';
import { EmptyCatalogue } from '../items/EmptyCatalogue';
import { ItemRow } from '../items/ItemRow';
import {
  Badge,
  Button,
  CardList,
  Centered,
  Chip,
  ChipBar,
  FilterChip,
  Footer,
  NoResults,
  Screen,
  Skeleton,
} from '../ui';
import { CountReview } from './CountReview';
import { CountSheet } from './CountSheet';
import { DiscardDraftButton } from './DiscardDraftButton';
import { DraftSearch } from './DraftSearch';

function CountRow({
  item,
  draft,
  onPress,
}: {
  item: Item;
  draft: StockDraft;
  onPress: () => void;
}): ReactNode {
  const { t, format } = useLocale();
  const entry = useStore(draft.store, ({ entriesByItemId }) => entriesByItemId.get(item.id));
  if (entry === undefined)
    return (
      <ItemRow
        item={item}
        value={undefined}
        trailing={<Badge label={t('stock.toCount')} />}
        onPress={onPress}
      />
    );
  const { delta } = entry.move;
  const badge =
    delta === 0 ? (
      <Badge tone="success" label={t('stock.matches')} />
    ) : (
      <Badge tone="warning" label={format.signedInteger(delta)} />
    );
  return (
    <ItemRow item={item} value={format.integer(getDraftQty(entry))} trailing={badge} onPress={onPress} />
  );
}

function CountEditor({ draft }: { draft: StockDraft }): ReactNode {
  const { t, format } = useLocale();
  const runtime = useShopRuntime();
  const categories = useCategories();
  const { category } = useStore(draft.scope);
  const { entriesByItemId } = useStore(draft.store);
  const stockedItems = useStockedItems();
  const [query, setQuery] = useState('');
  const [showsUncountedOnly, setShowsUncountedOnly] = useState(false);
  const [editedItemId, setEditedItemId] = useState('');
  const [isReviewing, setIsReviewing] = useState(false);
  const editedItem = useItem(editedItemId);

  const items = stockedItems.filter((item) => category === null || item.category === category);
  const uncountedItems = items.filter(({ id }) => !entriesByItemId.has(id));
  const renderRow = (item: Item): ReactNode => (
    <CountRow item={item} draft={draft} onPress={() => setEditedItemId(item.id)} />
  );
  const countOneMore = (item: Item): Promise<void> =>
    draft.updateEntry(item.id, (entry) =>
      buildCountEntry(
        runtime,
        item.id,
        (entry ? getDraftQty(entry) : 0) + 1,
        entry?.expectedQty ?? item.stockQty,
      ),
    );

  if (stockedItems.length === 0)
    return (
      <Screen section="catalogue" title={t('stock.countTitle')}>
        <EmptyCatalogue />
      </Screen>
    );

  return (
    <Screen
      section="catalogue"
      title={t('stock.countTitle')}
      subtitle={t('stock.countProgress', {
        done: format.integer(items.length - uncountedItems.length),
        total: format.integer(items.length),
      })}
      actions={<DiscardDraftButton draft={draft} />}
      search={
        <DraftSearch
          query={query}
          onChange={setQuery}
          onScanItem={countOneMore}
          isPaused={editedItem !== undefined}
          renderScannedItem={renderRow}
        />
      }
    >
      <Centered>
        <ChipBar>
          <FilterChip
            label={t('items.category')}
            options={categories.map((value) => ({ value, label: value }))}
            value={category}
            onChange={(value) => void draft.scope.save({ category: value }).catch(ignoreError)}
          />
          <Chip
            label={t('stock.toCount')}
            isSelected={showsUncountedOnly}
            onPress={() => setShowsUncountedOnly(!showsUncountedOnly)}
          />
        </ChipBar>
      </Centered>
      <CardList
        rows={filterByQuery(showsUncountedOnly ? uncountedItems : items, query)}
        getKey={(item) => item.id}
        renderRow={renderRow}
        scrollKey={joinParts([query, category])}
        emptyState={<NoResults />}
      />
      <Footer>
        <Button
          label={t('stock.reviewTitle')}
          isDisabled={entriesByItemId.size === 0}
          onPress={() => setIsReviewing(true)}
        />
      </Footer>
      {editedItem && <CountSheet item={editedItem} draft={draft} onClose={() => setEditedItemId('')} />}
      {isReviewing && (
        <CountReview
          draft={draft}
          uncountedCount={uncountedItems.length}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </Screen>
  );
}

export function StockCountScreen(): ReactNode {
  const { t } = useLocale();
  const runtime = useShopRuntime();
  const draft = useLoadedValue(() => loadStockDraft(runtime, 'count'));
  return draft === null ? (
    <Screen section="catalogue" title={t('stock.countTitle')}>
      <Skeleton />
    </Screen>
  ) : (
    <CountEditor draft={draft} />
  );
}
