import {
  computeUnitMargin,
  filterByQuery,
  resolveUnitPrice,
  type Item,
  type PriceList,
} from '@muselet/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useStockedItems } from '../../hooks/useCatalogue';
import { usePriceLists } from '../../hooks/useCustomers';
import { EmptyCatalogue } from '../items/EmptyCatalogue';
import { ItemSearch } from '../items/ItemSearch';
import { Centered, Chip, ChipBar, IconButton, NoResults, NotFoundState, Screen, TableList } from '../ui';
import { DeletePriceListButton } from './DeletePriceListButton';
import { OverrideSheet } from './OverrideSheet';
import { PriceListSheet } from './PriceListSheet';
import { buildPriceTable, PriceRow } from './PriceRow';

const PRICE_FILTERS = ['all', 'overridden', 'belowCost'] as const;
type PriceFilter = (typeof PRICE_FILTERS)[number];

function matchesPriceFilter(item: Item, priceList: PriceList, filter: PriceFilter): boolean {
  if (filter === 'belowCost') return computeUnitMargin(resolveUnitPrice(item, priceList), item).cents < 0;
  return filter === 'all' || item.id in priceList.overrides;
}

export function PriceListScreen(): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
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
      <Centered width="wide">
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
      <TableList
        table={buildPriceTable(priceList, locale, setEditedItem)}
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
