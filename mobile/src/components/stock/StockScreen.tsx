import { computeStockValueCents, sumBy, type Item } from '@muselet/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useIsOwner } from '../../context/ShopContext';
import { useAllItems } from '../../hooks/useCatalogue';
import { useIsWide } from '../../hooks/useIsWide';
import { describeStockCounts } from '../../utils/descriptions';
import { ItemBrowser } from '../catalogue/ItemBrowser';
import { ItemRow } from '../items/ItemRow';
import { ItemSearch } from '../items/ItemSearch';
import { Button, FigureCard, Footer, Row, Screen } from '../ui';
import { StockLevelBadge } from './StockLevelBadge';
import { buildStockTable } from './stockTable';

function StockFigures({ items }: { items: readonly Item[] }): ReactNode {
  const { t, format } = useLocale();
  const isWide = useIsWide();
  return (
    <Row isWrapping>
      <FigureCard
        isLarge={isWide}
        label={t('stock.onHand')}
        value={format.integer(sumBy(items, (item) => Math.max(0, item.stockQty)))}
      />
      <FigureCard
        isLarge={isWide}
        label={t('stock.valueAtCost')}
        value={format.money(computeStockValueCents(items))}
      />
    </Row>
  );
}

function openStockItem({ id }: Item): void {
  router.navigate(`/stock-items/${id}`);
}

export function StockScreen({ isTab }: { isTab?: boolean }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const isOwner = useIsOwner();
  const items = useAllItems().filter((item) => !item.hasOpenPrice);
  const [query, setQuery] = useState('');
  return (
    <Screen
      section="catalogue"
      title={t('shell.tabs.stock')}
      subtitle={describeStockCounts(items, t)}
      isTab={isTab}
      search={items.length > 0 && <ItemSearch query={query} onChange={setQuery} />}
    >
      <ItemBrowser
        items={items}
        query={query}
        table={buildStockTable(locale, openStockItem)}
        renderHeader={(visibleItems) => <StockFigures items={visibleItems} />}
        renderRow={(item) => (
          <ItemRow
            item={item}
            value={format.integer(item.stockQty)}
            trailing={<StockLevelBadge item={item} />}
            onPress={() => openStockItem(item)}
          />
        )}
      />
      {items.length > 0 && (
        <Footer width="wide">
          <Row>
            {isOwner && (
              <Button
                label={t('stock.count')}
                icon="clipboard-outline"
                variant="tinted"
                isFlexible
                onPress={() => router.navigate('/stock-count')}
              />
            )}
            <Button
              label={t('stock.delivery')}
              icon="download-outline"
              isFlexible
              onPress={() => router.navigate('/delivery')}
            />
          </Row>
        </Footer>
      )}
    </Screen>
  );
}
