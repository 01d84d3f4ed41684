import { computeStockValueCents, type Item } from '@muselet/domain';
import { type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { ItemThumbnail } from '../items/ItemThumbnail';
import { AmountRow, AppText, Caption, Card, Column, Row } from '../ui';
import { StockLevelBadge } from './StockLevelBadge';

export function StockSummary({ item }: { item: Item }): ReactNode {
  const { t, format } = useLocale();
  return (
    <Card>
      <Row gap="md">
        <ItemThumbnail itemId={item.id} />
        <Column isFlexible>
          <Caption>{t('stock.onHand')}</Caption>
          <AppText variant="amountLarge">{format.integer(item.stockQty)}</AppText>
        </Column>
        <StockLevelBadge item={item} />
      </Row>
      <AmountRow label={t('items.reorderLevel')} value={format.integer(item.reorderLevel)} />
      <AmountRow label={t('items.cost')} value={format.money(item.costCents)} />
      <AmountRow label={t('stock.valueAtCost')} value={format.money(computeStockValueCents([item]))} />
    </Card>
  );
}
