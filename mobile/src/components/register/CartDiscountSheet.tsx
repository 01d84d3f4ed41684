import { discountPctSchema, exceedsCashierDiscount, setCartDiscount, withError } from '@muselet/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useLocale } from '../../context/LocaleContext';
import { useIsOwner, useShopRuntime } from '../../context/ShopContext';
import { useCart } from '../../hooks/useCart';
import { createPercentField } from '../../utils/formFields';
import { PromptSheet } from '../ui';

export function CartDiscountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocale();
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
      onSubmit={(discountPct) => orders.editCart((cart) => setCartDiscount(cart, discountPct))}
      onClose={onClose}
    />
  );
}
