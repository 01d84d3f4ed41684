import type { Item } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { describeItem } from '../../utils/descriptions';
import type { Formatters } from '../../utils/formatters';
import { Badge, ListRow, type ListRowProps } from '../ui';
import { ItemThumbnail } from './ItemThumbnail';
import { StockBadge } from './StockBadge';

/** Returns the start of an item's row: its picture, name and second line. */
export function describeItemRow(item: Item, format: Formatters): ListRowProps {
  return {
    leading: <ItemThumbnail itemId={item.id} />,
    title: item.name,
    subtitle: describeItem(item, format),
  };
}

/** An item with its price and stock. `overrides` replace parts of the row. */
export function ItemRow({ item, ...overrides }: { item: Item } & Partial<ListRowProps>): ReactNode {
  const { t, format } = useLocale();
  return (
    <ListRow
      {...describeItemRow(item, format)}
      value={item.hasOpenPrice ? undefined : format.money(item.basePriceCents)}
      trailing={item.hasOpenPrice ? <Badge label={t('items.openPrice')} /> : <StockBadge item={item} />}
      {...overrides}
    />
  );
}
