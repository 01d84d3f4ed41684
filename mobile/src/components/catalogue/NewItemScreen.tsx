import { resolveCategoryName } from '@muselet/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useShop, useShopRuntime } from '../../context/ShopContext';
import { useCategories, useItem } from '../../hooks/useCatalogue';
import { useGuardedForm } from '../../hooks/useGuardedForm';
import { addLineToCart, createPricedLine } from '../../stores/cartEditing';
import { addCatalogueItem } from '../../stores/itemEditing';
import { goBack } from '../../utils/navigation';
import { Button, Footer, Screen, ScrollBody, showToast } from '../ui';
import { ItemFormFields } from './ItemFormFields';
import { itemFormSchema, toItemFormValues, type ItemFormOutput } from './itemFormSchema';
import { ProductBaseSearch } from './ProductBaseSearch';

type NewItemParameters = {
  name?: string;
  barcode?: string;
  /** The id of the item of which this is a new vintage. */
  copyOf?: string;
  addTo?: 'cart';
};

export function NewItemScreen(): ReactNode {
  const { t, format } = useLocale();
  const runtime = useShopRuntime();
  const categories = useCategories();
  const { name, barcode, copyOf = '', addTo } = useLocalSearchParams<NewItemParameters>();
  const original = useItem(copyOf);
  const [itemId] = useState(runtime.createId);
  const nextVintage = original?.vintage ? original.vintage + 1 : null;
  const initialFields = {
    vatRate: useShop().defaultVatRate,
    name,
    barcode,
    ...original,
    vintage: nextVintage,
    archived: false,
  };
  const form = useGuardedForm(itemFormSchema, toItemFormValues(initialFields, format));

  async function saveItem({ fields, openingStockQty }: ItemFormOutput): Promise<void> {
    await addCatalogueItem(
      runtime,
      itemId,
      { ...fields, category: resolveCategoryName(fields.category, categories) },
      openingStockQty,
    );
    showToast({ message: t('items.created', { name: fields.name }) });
    form.liftGuard();
    goBack();
    const item = runtime.catalogue.store.getState().byId.get(itemId);
    if (addTo === 'cart' && item?.hasOpenPrice === false)
      addLineToCart(runtime, createPricedLine(runtime, item));
  }

  return (
    <Screen section="catalogue" title={original ? t('items.newVintage') : t('items.new')}>
      <ScrollBody>
        {original === undefined && <ProductBaseSearch form={form} />}
        <ItemFormFields form={form} isNew />
      </ScrollBody>
      <Footer>
        <Button label={t('items.save')} onPress={form.handleSubmit(saveItem)} />
      </Footer>
    </Screen>
  );
}
