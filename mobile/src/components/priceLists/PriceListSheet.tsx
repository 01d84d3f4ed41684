import { zodResolver } from '@hookform/resolvers/zod';
import { applyPercent, discountPctSchema, priceListFieldsSchema, type PriceList } from '@muselet/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useRouteMutation } from '../../hooks/useShopQuery';
import { createPercentField } from '../../utils/formFields';
import { Button, FormChoice, FormSheet, FormTextField } from '../ui';

// The keypad of a decimal field has no minus key on iOS, so the sign is a choice.
const priceListFormSchema = priceListFieldsSchema
  .pick({ name: true })
  .extend({ sign: z.literal([1, -1]), percent: createPercentField(discountPctSchema) });
const EXAMPLE_PRICE_CENTS = 1200;

interface PriceListSheetProps {
  /** Undefined creates a list. */
  priceList?: PriceList;
  onClose: () => void;
}

/** Sets the name and the percent rule of a price list. */
export function PriceListSheet({ priceList, onClose }: PriceListSheetProps): ReactNode {
  const { t, format } = useLocale();
  const sendMutation = useRouteMutation();
  const { createId } = useShopRuntime();
  const [id] = useState(() => priceList?.id ?? createId());
  const defaultPercent = priceList?.defaultPercent ?? -10;
  const { control, handleSubmit } = useForm({
    defaultValues: {
      name: priceList?.name ?? '',
      sign: defaultPercent > 0 ? (1 as const) : (-1 as const),
      percent: format.decimalInput(Math.abs(defaultPercent)),
    },
    resolver: zodResolver(priceListFormSchema),
  });
  const rule = priceListFormSchema.omit({ name: true }).safeParse(useWatch({ control })).data;
  const example =
    rule &&
    t('priceLists.example', {
      base: format.money(EXAMPLE_PRICE_CENTS),
      price: format.money(applyPercent(EXAMPLE_PRICE_CENTS, rule.sign * rule.percent)),
    });

  async function savePriceList({ name, sign, percent }: z.output<typeof priceListFormSchema>): Promise<void> {
    await sendMutation('savePriceList', { id, name, defaultPercent: sign * percent });
    onClose();
    if (priceList === undefined) router.navigate(`/price-lists/${id}`);
  }

  return (
    <FormSheet
      control={control}
      title={priceList ? t('priceLists.edit') : t('priceLists.new')}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('priceLists.nameExample')}
      />
      <FormChoice
        control={control}
        name="sign"
        label={t('priceLists.rule')}
        options={[
          { value: -1, label: t('register.discount') },
          { value: 1, label: t('priceLists.markup') },
        ]}
      />
      <FormTextField
        control={control}
        name="percent"
        kind="decimal"
        unit="%"
        label={t('priceLists.percent')}
        hint={example}
      />
      <Button label={t('common.save')} onPress={handleSubmit(savePriceList)} />
    </FormSheet>
  );
}
