import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useIsOwner } from '../../context/ShopContext';
import { useItem } from '../../hooks/useCatalogue';
import { describeItem } from '../../utils/descriptions';
import { Button, Footer, NotFoundState, Row, Screen } from '../ui';
import { AdjustmentSheet } from './AdjustmentSheet';
import { StockHistory } from './StockHistory';

export function StockItemScreen(): ReactNode {
  const { t, format } = useLocale();
  const isOwner = useIsOwner();
  const item = useItem(useLocalSearchParams<{ id: string }>().id);
  const [isAdjusting, setIsAdjusting] = useState(false);
  if (item === undefined)
    return (
      <Screen section="catalogue" title={t('shell.tabs.stock')}>
        <NotFoundState />
      </Screen>
    );
  return (
    <Screen section="catalogue" title={item.name} subtitle={describeItem(item, format) || undefined}>
      <StockHistory item={item} />
      <Footer width="wide">
        <Row>
          {isOwner && (
            <Button
              label={t('stock.adjust')}
              icon="options-outline"
              variant="tinted"
              isFlexible
              onPress={() => setIsAdjusting(true)}
            />
          )}
          <Button
            label={t('stock.delivery')}
            icon="download-outline"
            isFlexible
            onPress={() => router.navigate(`/delivery?itemId=${item.id}`)}
          />
        </Row>
      </Footer>
      {isAdjusting && <AdjustmentSheet item={item} onClose={() => setIsAdjusting(false)} />}
    </Screen>
  );
}
