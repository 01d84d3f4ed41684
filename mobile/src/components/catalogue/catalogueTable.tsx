import { computeUnitMargin, type Item } from '@muselet/domain';
import type { Locale } from '../../context/LocaleContext';
import { describeItemRow } from '../items/ItemRow';
import { MarginFigure } from '../items/MarginFigure';
import { StockBadge } from '../items/StockBadge';
import { Badge, type Table } from '../ui';

export function buildCatalogueTable({ t, format }: Locale, onSelect: (item: Item) => void): Table<Item> {
  const hasCost = (item: Item): boolean => item.costCents > 0 && !item.hasOpenPrice;
  return {
    title: t('items.item'),
    describeRow: (item) => ({ ...describeItemRow(item, format), onPress: () => onSelect(item) }),
    columns: [
      { title: t('items.category'), width: 140, kind: 'text', renderCell: (item) => item.category },
      {
        title: t('items.cost'),
        width: 110,
        kind: 'figure',
        renderCell: (item) => (hasCost(item) ? format.money(item.costCents) : null),
      },
      {
        title: t('common.margin'),
        width: 110,
        kind: 'figure',
        renderCell: (item) =>
          hasCost(item) ? <MarginFigure {...computeUnitMargin(item.basePriceCents, item)} /> : null,
      },
      {
        title: t('items.price'),
        width: 130,
        kind: 'mainFigure',
        renderCell: (item) =>
          item.hasOpenPrice ? <Badge label={t('items.openPrice')} /> : format.money(item.basePriceCents),
      },
      {
        title: t('shell.tabs.stock'),
        width: 90,
        kind: 'figure',
        renderCell: (item) => <StockBadge item={item} />,
      },
    ],
  };
}
