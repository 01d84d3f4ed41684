import { zodResolver } from '@hookform/resolvers/zod';
import {
  applyLineChanges,
  computeLineAmounts,
  discountPctSchema,
  exceedsCashierDiscount,
  formatItemName,
  lineQtySchema,
  MAX_LINE_QTY,
  negate,
  priceCentsSchema,
  withError,
  type CartLine,
} from '@muselet/domain';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { QUICK_DISCOUNTS_PCT } from '../../constants/discounts';
import { useLocale } from '../../context/LocaleContext';
import { useRegisterActions } from '../../context/RegisterActionsContext';
import { useIsOwner } from '../../context/ShopContext';
import { useAction } from '../../hooks/useAction';
import { useCart } from '../../hooks/useCart';
import { createAmountField, createPercentField, createWholeNumberField } from '../../utils/formFields';
import { AmountRow, Button, Chip, FormSheet, FormTextField, IconButton, Row } from '../ui';

const CASE_SIZES = [6, 12];

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

const lineFormSchema = z.object({
  qty: createWholeNumberField(lineQtySchema),
  unitPriceCents: createAmountField(priceCentsSchema),
  discountPct: createPercentField(discountPctSchema),
});

function createLineFormSchema(line: CartLine, isOwner: boolean): typeof lineFormSchema {
  return lineFormSchema.refine(
    (changes) => isOwner || !exceedsCashierDiscount(applyLineChanges(line, changes)),
    {
      ...withError('discount_limit'),
      path: ['discountPct'],
      when: ({ issues }) => issues.length === 0,
    },
  );
}

export function LineSheet({ line, onClose }: { line: CartLine; onClose: () => void }): ReactNode {
  const { t, format } = useLocale();
  const { saveLine, removeLine } = useRegisterActions();
  const isInCart = useCart().cart.lines.some(({ id }) => id === line.id);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createLineFormSchema(line, useIsOwner())),
    defaultValues: {
      qty: String(line.qty),
      unitPriceCents: format.amountInput(line.unitPriceCents),
      discountPct: format.decimalInput(line.discountPct),
    },
  });
  const changes = lineFormSchema.safeParse(useWatch({ control })).data;
  const priceKey =
    line.listPriceCents === line.basePriceCents ? 'register.listPrice' : 'register.customerPrice';
  const qty = changes?.qty ?? line.qty;
  const setQty = (value: number): void => setValue('qty', String(value), EDIT_OPTIONS);
  const { runAction: submitForm } = useAction(
    handleSubmit((validChanges) => {
      saveLine(line, validChanges);
      onClose();
    }),
  );

  function removeFromCart(): void {
    onClose();
    removeLine(line);
  }

  return (
    <FormSheet
      control={control}
      title={formatItemName(line)}
      subtitle={line.hasOpenPrice ? undefined : t(priceKey, { amount: format.money(line.listPriceCents) })}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="qty"
        kind="integer"
        label={t('common.quantity')}
        onSubmitEditing={submitForm}
        trailing={
          <>
            {CASE_SIZES.map((size) => (
              <Chip key={size} label={`×${size}`} isSelected={qty === size} onPress={() => setQty(size)} />
            ))}
            <IconButton
              icon="remove"
              label={t('common.decrease', { name: line.name })}
              isDisabled={qty <= 1}
              onPress={() => setQty(qty - 1)}
            />
            <IconButton
              icon="add"
              label={t('common.increase', { name: line.name })}
              isDisabled={qty >= MAX_LINE_QTY}
              onPress={() => setQty(qty + 1)}
            />
          </>
        }
      />
      <Row gap="md" align="flex-start">
        <FormTextField
          control={control}
          name="unitPriceCents"
          kind="decimal"
          unit="€"
          label={t('register.unitPrice')}
          isFlexible
          onSubmitEditing={submitForm}
        />
        <FormTextField
          control={control}
          name="discountPct"
          kind="decimal"
          unit="%"
          label={t('register.discount')}
          isFlexible
          onSubmitEditing={submitForm}
        />
      </Row>
      <Row>
        {QUICK_DISCOUNTS_PCT.map((percent) => (
          <Chip
            key={percent}
            label={format.percent(negate(percent))}
            isFlexible
            isSelected={changes?.discountPct === percent}
            onPress={() => setValue('discountPct', String(percent), EDIT_OPTIONS)}
          />
        ))}
      </Row>
      <AmountRow
        label={t('register.lineTotal')}
        value={changes ? format.money(computeLineAmounts({ ...line, ...changes }).lineTotalCents) : '–'}
        isStrong
      />
      <Row>
        {isInCart && (
          <Button label={t('common.remove')} variant="tinted" tone="danger" onPress={removeFromCart} />
        )}
        <Button
          label={isInCart ? t('common.apply') : t('register.addToCart')}
          isFlexible
          onPress={submitForm}
        />
      </Row>
    </FormSheet>
  );
}
