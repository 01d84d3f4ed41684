import {
  computeUnitMargin,
  filterByQuery,
  formatItemName,
  resolveUnitPrice,
  type Item,
  type PriceList,
} from '@muselet/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useStockedItems } from '../../hooks/useCatalogue';
import { usePriceLists } from '../../hooks/useCustomers';
import { describeMargin } from '../../utils/descriptions';
import { EmptyCatalogue } from '../items/EmptyCatalogue';
import { ItemRow } from '../items/ItemRow';
import { ItemSearch } from '../items/ItemSearch';
import {
  Badge,
  CardList,
  Centered,
  Chip,
  ChipBar,
  IconButton,
  NoResults,
  NotFoundState,
  Screen,
} from '../ui';
import { DeletePriceListButton } from './DeletePriceListButton';
import { OverrideSheet } from './OverrideSheet';
import { PriceListSheet } from './PriceListSheet';

const PRICE_FILTERS = ['all', 'overridden', 'belowCost'] as const;
type PriceFilter = (typeof PRICE_FILTERS)[number];

function matchesPriceFilter(item: Item, priceList: PriceList, filter: PriceFilter): boolean {
  if (filter === 'belowCost') return computeUnitMargin(resolveUnitPrice(item, priceList), item).cents < 0;
  return filter === 'all' || item.id in priceList.overrides;
}

function PriceRow({
  item,
  priceList,
  onPress,
}: {
  item: Item;
  priceList: PriceList;
  onPress: () => void;
}): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const priceCents = resolveUnitPrice(item, priceList);
  const margin = computeUnitMargin(priceCents, item);
  return (
    <ItemRow
      item={item}
      title={formatItemName(item)}
      subtitle={`${t('priceLists.basePrice', { amount: format.money(item.basePriceCents) })}\n${describeMargin(margin, locale)}`}
      value={format.money(priceCents)}
      trailing={
        margin.cents < 0 ? (
          <Badge tone="danger" label={t('priceLists.filters.belowCost')} />
        ) : (
          item.id in priceList.overrides && <Badge tone="accent" label={t('priceLists.fixedPrice')} />
        )
      }
      onPress={onPress}
    />
  );
}

export function PriceListScreen(): ReactNode {
  const { t, format } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const priceList = usePriceLists().find((list) => list.id === id);
  const items = useStockedItems();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<PriceFilter>('all');
  const [editedItem, setEditedItem] = useState<Item | null>(null);
  const [isEditingRule, setIsEditingRule] = useState(false);
  if (priceList === undefined)
    return (
      <Screen section="catalogue" title={t('priceLists.priceList')}>
        <NotFoundState />
      </Screen>
    );

  return (
    <Screen
      section="catalogue"
      title={priceList.name}
      subtitle={t('priceLists.ruleSummary', { percent: format.signedPercent(priceList.defaultPercent) })}
      actions={
        <>
          <DeletePriceListButton priceList={priceList} />
          <IconButton
            icon="create-outline"
            variant="header"
            label={t('priceLists.edit')}
            onPress={() => setIsEditingRule(true)}
          />
        </>
      }
      search={<ItemSearch query={query} onChange={setQuery} />}
    >
      <Centered>
        <ChipBar>
          {PRICE_FILTERS.map((value) => (
            <Chip
              key={value}
              label={t(`priceLists.filters.${value}`)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipBar>
      </Centered>
      <CardList
        rows={filterByQuery(items, query).filter((item) => matchesPriceFilter(item, priceList, filter))}
        getKey={(item) => item.id}
        renderRow={(item) => (
          <PriceRow item={item} priceList={priceList} onPress={() => setEditedItem(item)} />
        )}
        scrollKey={query + filter}
        emptyState={items.length === 0 ? <EmptyCatalogue /> : <NoResults />}
      />
      {editedItem && (
        <OverrideSheet item={editedItem} priceList={priceList} onClose={() => setEditedItem(null)} />
      )}
      {isEditingRule && <PriceListSheet priceList={priceList} onClose={() => setIsEditingRule(false)} />}
    </Screen>
  );
}
