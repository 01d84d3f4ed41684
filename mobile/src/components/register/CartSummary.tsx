import { joinParts } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useRegisterActions } from '../../context/RegisterActionsContext';
import { useCart } from '../../hooks/useCart';
import { VatSummaryRows } from '../sales/VatSummaryRows';
import { AppText, Button, Column, IconButton, Row } from '../ui';

/** The buttons that act on every line. */
export function CartTools(): ReactNode {
  const { t } = useLocale();
  const { openSheet, clearCart } = useRegisterActions();
  return (
    <>
      <Button
        label={t('register.discount')}
        icon="pricetag-outline"
        variant="plain"
        isCompact
        onPress={() => openSheet({ kind: 'discount' })}
      />
      <IconButton icon="trash-outline" label={t('register.clearCart')} onPress={clearCart} />
    </>
  );
}

/** The cart's totals, with Park and Pay. */
export function CartSummary(): ReactNode {
  const { t, format } = useLocale();
  const { openSheet, parkCart, startPayment } = useRegisterActions();
  const { cart, totals } = useCart();
  const total = format.money(totals.grossCents);
  return (
    <Column gap="sm">
      <VatSummaryRows vatRows={totals.vatRows} />
      <Row>
        <AppText variant="button" isFlexible>
          {joinParts([t('common.total'), t('common.itemCount', { count: totals.unitCount })])}
        </AppText>
        <AppText variant="amountMedium">{total}</AppText>
      </Row>
      <Row align="stretch">
        <Button
          label={t('register.park')}
          icon="pause"
          variant="tinted"
          onPress={() => (cart.name === null ? openSheet({ kind: 'park' }) : parkCart(cart.name))}
        />
        <Button label={t('register.payAmount', { amount: total })} isFlexible onPress={startPayment} />
      </Row>
    </Column>
  );
}
