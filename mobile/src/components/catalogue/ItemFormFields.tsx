import { computeUnitMargin, foldText, ITEM_TYPES, parseAmountCents, WINE_COLORS } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../../context/LocaleContext';
import { useCategories } from '../../hooks/useCatalogue';
import { useVatRateOptions } from '../../hooks/useVatRateOptions';
import { MarginNotice } from '../items/MarginNotice';
import { ScanButton } from '../scanner/ScanButton';
import { Caption, Card, Chip, ChipGroup, Column, FormChoice, FormSwitch, FormTextField, Row } from '../ui';
import type { ItemFormApi } from './itemFormSchema';
import { PhotoField } from './PhotoField';

const MAX_SUGGESTED_CATEGORIES = 10;

function MarginPreview({ form: { control } }: { form: ItemFormApi }): ReactNode {
  const { t } = useLocale();
  const [priceText, costText, vatRate] = useWatch({
    control,
    name: ['basePriceCents', 'costCents', 'vatRate'],
  });
  const priceCents = parseAmountCents(priceText);
  const costCents = parseAmountCents(costText);
  if (priceCents === null || costCents === null) return <Caption>{t('items.marginHint')}</Caption>;

  return <MarginNotice margin={computeUnitMargin(priceCents, { costCents, vatRate })} />;
}

function CategoryField({ form: { control, setValue } }: { form: ItemFormApi }): ReactNode {
  const { t } = useLocale();
  const [category, type, wineColor] = useWatch({ control, name: ['category', 'type', 'wineColor'] });
  const existingCategories = useCategories();
  const defaultCategory =
    type === 'wine' && wineColor !== null ? t(`items.colors.${wineColor}`) : t(`items.types.${type}`);
  const categories =
    existingCategories.length < 3
      ? [...new Set([...existingCategories, defaultCategory])]
      : existingCategories;
  const suggestions = categories.includes(category)
    ? categories
    : categories.filter((name) => foldText(name).includes(foldText(category)));
  return (
    <Column gap="xs">
      <FormTextField control={control} name="category" label={t('items.category')} />
      <ChipGroup>
        {suggestions.slice(0, MAX_SUGGESTED_CATEGORIES).map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === category}
            onPress={() => setValue('category', name, { shouldDirty: true })}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}

/** Name and price come first: they are all that an item needs. */
export function ItemFormFields({ form, isNew }: { form: ItemFormApi; isNew: boolean }): ReactNode {
  const { t } = useLocale();
  const { control } = form;
  const vatRateOptions = useVatRateOptions();
  const [type, hasOpenPrice] = useWatch({ control, name: ['type', 'hasOpenPrice'] });
  return (
    <>
      <Card gap="md">
        <Row gap="md" align="flex-start">
          <PhotoField form={form} />
          <FormTextField control={control} name="name" kind="name" label={t('common.name')} isFlexible />
        </Row>
        {!hasOpenPrice && (
          <>
            <Row gap="md" align="flex-start">
              <FormTextField
                control={control}
                name="basePriceCents"
                kind="decimal"
                unit="€"
                label={t('items.price')}
                isFlexible
              />
              <FormTextField
                control={control}
                name="costCents"
                kind="decimal"
                unit="€"
                label={t('items.cost')}
                isFlexible
              />
            </Row>
            <MarginPreview form={form} />
          </>
        )}
        <FormChoice
          control={control}
          name="vatRate"
          label={t('items.vatRate')}
          options={vatRateOptions}
          isPicker
        />
        {!hasOpenPrice && (
          <Row gap="md" align="flex-start">
            {isNew && (
              <FormTextField
                control={control}
                name="openingStockQty"
                kind="integer"
                label={t('items.openingStock')}
                placeholder="0"
                isFlexible
              />
            )}
            <FormTextField
              control={control}
              name="reorderLevel"
              kind="integer"
              label={t('items.reorderLevel')}
              placeholder="0"
              isFlexible
            />
          </Row>
        )}
        <FormSwitch
          control={control}
          name="hasOpenPrice"
          label={t('items.openPrice')}
          hint={t('items.openPriceHint')}
        />
      </Card>
      <Card title={t('items.details')} gap="md">
        <FormChoice
          control={control}
          name="type"
          label={t('items.type')}
          options={ITEM_TYPES.map((value) => ({ value, label: t(`items.types.${value}`) }))}
        />
        {type === 'wine' && (
          <FormChoice
            control={control}
            name="wineColor"
            label={t('items.color')}
            options={WINE_COLORS.map((value) => ({ value, label: t(`items.colors.${value}`) }))}
          />
        )}
        <FormTextField control={control} name="producer" kind="name" label={t('items.producer')} />
        <Row gap="md" align="flex-start">
          <FormTextField
            control={control}
            name="vintage"
            kind="integer"
            label={t('items.vintage')}
            maxLength={4}
            isFlexible
          />
          <FormTextField
            control={control}
            name="volumeMl"
            kind="integer"
            unit="ml"
            label={t('items.volume')}
            isFlexible
          />
        </Row>
        <FormTextField
          control={control}
          name="barcode"
          kind="integer"
          label={t('items.barcode')}
          trailing={
            <ScanButton
              variant="plain"
              onScan={(barcode) =>
                form.setValue('barcode', barcode, { shouldDirty: true, shouldValidate: true })
              }
            />
          }
        />
        <CategoryField form={form} />
      </Card>
    </>
  );
}
