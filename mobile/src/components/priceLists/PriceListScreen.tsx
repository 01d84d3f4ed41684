import {
  computeUnitMargin,
  filterByQuery,
  formatItemName,
  joinParts,
  priceCentsSchema,
  resolveUnitPrice,
  type Item,
  type PriceList,
} from '@muselet/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useStockedItems } from '../../hooks/useCatalogue';
import { useCustomerListings, usePriceLists } from '../../hooks/useCustomers';
import { useRouteMutation } from '../../hooks/useShopQuery';
import { describeMargin } from '../../utils/descriptions';
import { createAmountField } from '../../utils/formFields';
import { goBack } from '../../utils/navigation';
import { ItemSearch } from '../catalogue/ItemBrowser';
import { EmptyCatalogue } from '../items/EmptyCatalogue';
import { ItemRow } from '../items/ItemRow';
import {
  Badge,
  Button,
  CardList,
  Centered,
  Chip,
  ChipBar,
  IconButton,
  NoResults,
  NotFoundState,
  PromptSheet,
  requestConfirmation,
  Screen,
  showToast,
} from '../ui';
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

function OverrideSheet({
  item,
  priceList,
  onClose,
}: {
  item: Item;
  priceList: PriceList;
  onClose: () => void;
}): ReactNode {
  const { t, format } = useLocale();
  const mutate = useRouteMutation();
  const saveOverride = (priceCents: number | null): Promise<void> =>
    mutate('setPriceOverride', { id: priceList.id, itemId: item.id, priceCents });
  return (
    <PromptSheet
      title={formatItemName(item)}
      subtitle={joinParts([
        t('priceLists.basePrice', { amount: format.money(item.basePriceCents) }),
        `${t('items.cost')} ${format.money(item.costCents)}`,
      ])}
      field={{ label: t('items.price'), kind: 'decimal', unit: '€' }}
      initialText={format.amountInput(resolveUnitPrice(item, priceList))}
      schema={createAmountField(priceCentsSchema)}
      submitLabel={t('priceLists.fixPrice')}
      onSubmit={saveOverride}
      onClose={onClose}
    >
      {item.id in priceList.overrides && (
        <Button
          label={t('priceLists.useRule')}
          variant="plain"
          isCompact
          onPress={() => saveOverride(null).then(onClose)}
        />
      )}
    </PromptSheet>
  );
}

function DeletePriceListButton({ priceList: { id, name } }: { priceList: PriceList }): ReactNode {
  const { t } = useLocale();
  const mutate = useRouteMutation();
  const count = useCustomerListings().filter(({ priceListId }) => priceListId === id).length;

  async function deletePriceList(): Promise<void> {
    if (count > 0) showToast({ tone: 'danger', message: t('priceLists.inUse', { count }) });
    else if (
      await requestConfirmation({
        title: t('priceLists.deleteTitle', { name }),
        message: t('priceLists.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      })
    ) {
      await mutate('deletePriceList', { id });
      goBack();
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      variant="header"
      label={t('common.deleteNamed', { name })}
      onPress={deletePriceList}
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
