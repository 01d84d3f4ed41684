import { getStockLevel, type Item } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { Badge } from '../ui';

export function StockBadge({ item }: { item: Item }): ReactNode {
  const { t, format } = useLocale();
  switch (getStockLevel(item)) {
    case 'untracked':
      return null;
    case 'out':
      return (
        <Badge tone="danger" label={item.stockQty === 0 ? t('items.out') : format.integer(item.stockQty)} />
      );
    case 'low':
      return <Badge tone="warning" label={t('items.left', { count: item.stockQty })} />;
    case 'normal':
      return <Badge label={format.integer(item.stockQty)} />;
  }
}
