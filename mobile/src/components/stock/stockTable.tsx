import { computeStockValueCents, type Item } from '@muselet/domain';
import type { Locale } from '../../context/LocaleContext';
import { describeItemRow } from '../items/ItemRow';
import { AppText, Row, type Table } from '../ui';
import { StockLevelBadge } from './StockLevelBadge';

export function buildStockTable({ t, format }: Locale, onSelect: (item: Item) => void): Table<Item> {
  return {
    title: t('items.item'),
    describeRow: (item) => ({ ...describeItemRow(item, format), onPress: () => onSelect(item) }),
    columns: [
      { title: t('items.category'), width: 140, kind: 'text', renderCell: (item) => item.category },
      {
        title: t('stock.valueAtCost'),
        width: 130,
        kind: 'figure',
        renderCell: (item) => format.money(computeStockValueCents([item])),
      },
      {
        title: t('items.reorderLevel'),
        width: 120,
        kind: 'figure',
        renderCell: (item) => format.integer(item.reorderLevel),
      },
      {
        title: t('stock.onHand'),
        width: 160,
        kind: 'mainFigure',
        renderCell: (item) => (
          <Row>
            <StockLevelBadge item={item} />
            <AppText variant="amountStrong">{format.integer(item.stockQty)}</AppText>
          </Row>
        ),
      },
    ],
  };
}
