import { computeUnitMargin, resolveUnitPrice, type Item, type PriceList } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale, type Locale } from '../../context/LocaleContext';
import { describeItem, describeMargin } from '../../utils/descriptions';
import { describeItemRow, ItemRow } from '../items/ItemRow';
import { MarginFigure } from '../items/MarginFigure';
import { AppText, Badge, Row, type Table } from '../ui';

interface PricedItem {
  item: Item;
  priceList: PriceList;
}

function PriceBadge({ item, priceList }: PricedItem): ReactNode {
  const { t } = useLocale();
  if (computeUnitMargin(resolveUnitPrice(item, priceList), item).cents < 0)
    return <Badge tone="danger" label={t('priceLists.filters.belowCost')} />;
  return item.id in priceList.overrides && <Badge tone="accent" label={t('priceLists.fixedPrice')} />;
}

export function PriceRow({ item, priceList, onPress }: PricedItem & { onPress: () => void }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const priceCents = resolveUnitPrice(item, priceList);
  const margin = computeUnitMargin(priceCents, item);
  const basePrice = t('priceLists.basePrice', { amount: format.money(item.basePriceCents) });
  return (
    <ItemRow
      item={item}
      subtitle={`${describeItem(item, format, basePrice)}\n${describeMargin(margin, locale)}`}
      maxSubtitleLines={4}
      value={format.money(priceCents)}
      trailing={<PriceBadge item={item} priceList={priceList} />}
      onPress={onPress}
    />
  );
}

export function buildPriceTable(
  priceList: PriceList,
  { t, format }: Locale,
  onSelect: (item: Item) => void,
): Table<Item> {
  return {
    title: t('items.item'),
    describeRow: (item) => ({ ...describeItemRow(item, format), onPress: () => onSelect(item) }),
    columns: [
      {
        title: t('items.cost'),
        width: 110,
        kind: 'figure',
        renderCell: (item) => format.money(item.costCents),
      },
      {
        title: t('priceLists.basePriceTitle'),
        width: 120,
        kind: 'figure',
        renderCell: (item) => format.money(item.basePriceCents),
      },
      {
        title: t('priceLists.listPriceTitle'),
        width: 210,
        kind: 'mainFigure',
        renderCell: (item) => (
          <Row>
            <PriceBadge item={item} priceList={priceList} />
            <AppText variant="amountStrong">{format.money(resolveUnitPrice(item, priceList))}</AppText>
          </Row>
        ),
      },
      {
        title: t('common.margin'),
        width: 120,
        kind: 'figure',
        renderCell: (item) => (
          <MarginFigure {...computeUnitMargin(resolveUnitPrice(item, priceList), item)} />
        ),
      },
    ],
  };
}
