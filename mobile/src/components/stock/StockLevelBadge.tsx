import { getStockLevel, type Item } from '@muselet/domain';
import { type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { Badge } from '../ui';

export function StockLevelBadge({ item }: { item: Item }): ReactNode {
  const { t } = useLocale();
  const level = getStockLevel(item);
  if (level === 'out') return <Badge tone="danger" label={t('items.out')} />;
  return level === 'low' && <Badge tone="warning" label={t('items.states.low')} />;
}
