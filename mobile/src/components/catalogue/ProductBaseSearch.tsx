import { findWineColor, isBarcode, type Product } from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useLoadedValue } from '../../hooks/useLoadedValue';
import { ignoreError } from '../../services/appError';
import { ScanButton } from '../scanner/ScanButton';
import { Button, Notice, Row } from '../ui';
import type { ItemFormApi } from './itemFormSchema';
import { ProductSearchOverlay } from './ProductSearchOverlay';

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
