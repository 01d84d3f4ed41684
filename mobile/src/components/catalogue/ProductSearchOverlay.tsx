import { joinParts, type Product } from '@muselet/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useIsOffline, useShopRuntime } from '../../context/ShopContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { ScanButton } from '../scanner/ScanButton';
import { Button, Caption, CardList, EmptyState, ListRow, ScreenOverlay, SearchField, Skeleton } from '../ui';

const MIN_QUERY_LENGTH = 2;

function ProductResults({
  query,
  onSelect,
  onClose,
}: {
  query: string;
  onSelect: (product: Product) => void;
  onClose: () => void;
}): ReactNode {
  const { t, format } = useLocale();
  const { api } = useShopRuntime();
  const isOffline = useIsOffline();
  const { data, isPending } = useQuery({
    queryKey: ['searchProducts', query],
    queryFn: () => api.request('searchProducts', { q: query }),
    enabled: !isOffline,
    placeholderData: keepPreviousData,
    meta: { isIndependentOfSync: true },
  });

  if (isPending && !isOffline) return <Skeleton />;
  if (isOffline || data === undefined || data.products.length === 0) {
    return (
      <EmptyState
        icon="create-outline"
        title={t('products.noMatch')}
        message={isOffline ? t('products.offlineHint') : t('products.noMatchHint')}
      >
        <Button label={t('products.backToForm')} onPress={onClose} />
      </EmptyState>
    );
  }
  return (
    <CardList
      rows={data.products}
      getKey={(product) => product.barcode ?? product.name}
      header={<Caption>{t('products.credit')}</Caption>}
      scrollKey={query}
      renderRow={(product) => (
        <ListRow
          icon={product.type === 'beer' ? 'beer-outline' : 'wine-outline'}
          title={product.name}
          subtitle={joinParts(
            [
              joinParts([
                product.vintage,
                product.volumeMl && format.volume(product.volumeMl),
                product.producer,
              ]),
              product.barcode,
            ],
            '\n',
          )}
          hasChevron
          onPress={() => onSelect(product)}
        />
      )}
    />
  );
}

export function ProductSearchOverlay({
  onSelect,
  onScan,
  onClose,
}: {
  onSelect: (product: Product) => void;
  onScan: (barcode: string) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocale();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  return (
    <ScreenOverlay
      section="catalogue"
      title={t('products.title')}
      onClose={onClose}
      search={
        <>
          <SearchField placeholder={t('items.searchPlaceholder')} query={text} onChange={setText} autoFocus />
          <ScanButton onScan={onScan} />
        </>
      }
    >
      {query.length < MIN_QUERY_LENGTH ? (
        <EmptyState title={t('products.introTitle')} message={t('products.introMessage')}>
          <Caption align="center">{t('products.credit')}</Caption>
        </EmptyState>
      ) : (
        <ProductResults query={query} onSelect={onSelect} onClose={onClose} />
      )}
    </ScreenOverlay>
  );
}
