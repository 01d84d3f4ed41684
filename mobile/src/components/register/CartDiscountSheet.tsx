import {
  discountPctSchema,
  exceedsCashierDiscount,
  negate,
  setCartDiscount,
  withError,
} from '@muselet/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { QUICK_DISCOUNTS_PCT } from '../../constants/discounts';
import { useLocale } from '../../context/LocaleContext';
import { useIsOwner, useShopRuntime } from '../../context/ShopContext';
import { useCart } from '../../hooks/useCart';
import { createPercentField } from '../../utils/formFields';
import { Button, PromptSheet, Row } from '../ui';

export function CartDiscountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t, format } = useLocale();
  const { orders } = useShopRuntime();
  const isOwner = useIsOwner();
  const { lines } = useCart().cart;
  const schema = createPercentField(discountPctSchema).pipe(
    z
      .number()
      .refine(
        (discountPct) => isOwner || lines.every((line) => !exceedsCashierDiscount({ ...line, discountPct })),
        withError('discount_limit'),
      ),
  );
  function applyDiscount(discountPct: number): void {
    orders.editCart((cart) => setCartDiscount(cart, discountPct));
    onClose();
  }

  return (
    <PromptSheet
      title={t('register.cartDiscount')}
      field={{
        label: t('register.discount'),
        kind: 'decimal',
        unit: '%',
        placeholder: '0',
        hint: t('register.cartDiscountHint'),
      }}
      schema={schema}
      submitLabel={t('common.apply')}
      onSubmit={applyDiscount}
      onClose={onClose}
    >
      <Row>
        {QUICK_DISCOUNTS_PCT.map((percent) => (
          <Button
            key={percent}
            label={format.percent(negate(percent))}
            variant="tinted"
            isCompact
            isFlexible
            isDisabled={!schema.safeParse(String(percent)).success}
            onPress={() => applyDiscount(percent)}
          />
        ))}
      </Row>
    </PromptSheet>
  );
}
