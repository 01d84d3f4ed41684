import {
  itemFieldsSchema,
  stockQtySchema,
  stripBarcodeSeparators,
  withError,
  type ItemFields,
} from '@muselet/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Formatters } from '../../utils/formatters';
import { createAmountField, createOptionalTextField, createWholeNumberField } from '../../utils/formFields';

const { shape } = itemFieldsSchema;

export const itemFormSchema = itemFieldsSchema
  .extend({
    producer: createOptionalTextField(shape.producer),
    vintage: createWholeNumberField(shape.vintage, null),
    volumeMl: createWholeNumberField(shape.volumeMl, null),
    barcode: createOptionalTextField(shape.barcode, stripBarcodeSeparators),
    costCents: createAmountField(shape.costCents, 0),
    basePriceCents: createAmountField(shape.basePriceCents.nullable(), null),
    reorderLevel: createWholeNumberField(shape.reorderLevel, 0),
    openingStockQty: createWholeNumberField(stockQtySchema, 0),
  })
  // `when` reports a missing price together with the errors of the other fields.
  .refine((item) => item.hasOpenPrice || item.basePriceCents !== null, {
    ...withError('invalid_price'),
    path: ['basePriceCents'],
    when: () => true,
  })
  .transform(({ openingStockQty, ...item }) => ({
    openingStockQty,
    fields: {
      ...item,
      basePriceCents: item.basePriceCents ?? 0,
      wineColor: item.type === 'wine' ? item.wineColor : null,
    },
  }));

export type ItemFormValues = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;
export type ItemFormApi = UseFormReturn<ItemFormValues, unknown, ItemFormOutput>;

export function toItemFormValues(
  item: Partial<ItemFields> & Pick<ItemFields, 'vatRate'>,
  format: Formatters,
): ItemFormValues {
  return {
    name: item.name ?? '',
    type: item.type ?? 'wine',
    wineColor: item.wineColor ?? null,
    producer: item.producer ?? '',
    vintage: String(item.vintage ?? ''),
    volumeMl: String(item.volumeMl ?? ''),
    barcode: item.barcode ?? '',
    category: item.category ?? '',
    costCents: item.costCents ? format.amountInput(item.costCents) : '',
    vatRate: item.vatRate,
    basePriceCents: item.basePriceCents === undefined ? '' : format.amountInput(item.basePriceCents),
    hasOpenPrice: item.hasOpenPrice ?? false,
    reorderLevel: item.reorderLevel ? String(item.reorderLevel) : '',
    imageUrl: item.imageUrl ?? null,
    sourceRef: item.sourceRef ?? null,
    archived: item.archived ?? false,
    openingStockQty: '',
  };
}
