import { findWineColor, isBarcode, joinParts, type Product } from '@muselet/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useIsOffline, useShopRuntime } from '../../context/ShopContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLoadedValue } from '../../hooks/useLoadedValue';
import { ignoreError } from '../../services/appError';
import { ScanButton } from '../scanner/ScanButton';
import {
  Button,
  Caption,
  CardList,
  EmptyState,
  ListRow,
  Notice,
  Row,
  ScreenOverlay,
  SearchField,
  Skeleton,
} from '../ui';
import type { ItemFormApi } from './itemFormSchema';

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

function ProductSearchOverlay({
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
        <EmptyState
          title={t('products.introTitle')}
          message={`${t('products.introMessage')}\n\n${t('products.credit')}`}
        />
      ) : (
        <ProductResults query={query} onSelect={onSelect} onClose={onClose} />
      )}
    </ScreenOverlay>
  );
}

/** Pre-fills `form` from the product base, by search or by scan. A barcode that the form opens with is looked up at once. */
export function ProductBaseSearch({ form: { setValue, getValues } }: { form: ItemFormApi }): ReactNode {
  const { t } = useLocale();
  const { api } = useShopRuntime();
  const [isSearching, setIsSearching] = useState(false);
  const [outcome, setOutcome] = useState<'filled' | 'noMatch' | null>(null);

  function fillForm({ name, type, producer, vintage, volumeMl, barcode }: Product): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('name', name, options);
    setValue('type', type, options);
    setValue('producer', producer ?? '', options);
    setValue('vintage', String(vintage ?? ''), options);
    setValue('volumeMl', String(volumeMl ?? ''), options);
    setValue('barcode', barcode ?? '', options);
    setValue('wineColor', findWineColor([name]) ?? null, options);
    setValue('sourceRef', `openfoodfacts:${barcode}`, options);
    setIsSearching(false);
    setOutcome('filled');
  }

  async function lookUpBarcode(barcode: string): Promise<void> {
    const nameBefore = getValues('name');
    const product = (await api.request('searchProducts', { barcode }).catch(ignoreError))?.products[0];
    // A slow answer must not overwrite what has been typed meanwhile.
    if (getValues('name') !== nameBefore) return;
    if (product === undefined) setOutcome('noMatch');
    else fillForm(product);
  }

  function handleScan(barcode: string): void {
    setIsSearching(false);
    setValue('barcode', barcode, { shouldDirty: true });
    void lookUpBarcode(barcode);
  }

  useLoadedValue(async () => isBarcode(getValues('barcode')) && lookUpBarcode(getValues('barcode')));

  return (
    <>
      <Row>
        <Button
          label={t('products.search')}
          icon="search"
          variant="tinted"
          isCompact
          isFlexible
          onPress={() => setIsSearching(true)}
        />
        <ScanButton variant="tinted" onScan={handleScan} />
      </Row>
      {outcome === 'filled' && <Notice tone="success" message={t('products.filled')} />}
      {outcome === 'noMatch' && <Notice tone="neutral" message={t('products.noMatch')} />}
      {isSearching && (
        <ProductSearchOverlay onSelect={fillForm} onScan={handleScan} onClose={() => setIsSearching(false)} />
      )}
    </>
  );
}
