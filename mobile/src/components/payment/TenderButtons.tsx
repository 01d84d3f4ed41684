import { type PaymentMethod } from '@muselet/domain';
import { type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { Button, Row } from '../ui';

export interface Offer {
  /** Null until a method or an amount is chosen. */
  method: PaymentMethod | null;
  offeredCents: number;
  dueCents: number;
}

export function TenderButtons({ method, offeredCents, dueCents }: Offer): ReactNode {
  const { t, format } = useLocale();
  const { checkout } = useShopRuntime();

  if (dueCents === 0)
    return (
      <Button
        label={t('payment.complete')}
        icon="checkmark-circle"
        tone="success"
        onPress={() => checkout.completeSale()}
      />
    );
  if (method === null) {
    return (
      <Row>
        <Button
          label={t('common.methods.cash')}
          icon="cash-outline"
          tone="success"
          isFlexible
          onPress={() => checkout.takePayment('cash', dueCents)}
        />
        <Button
          label={t('common.methods.card')}
          icon="card-outline"
          isFlexible
          onPress={() => checkout.takePayment('card', dueCents)}
        />
      </Row>
    );
  }

  const amount = format.money(offeredCents);
  const props = { isDisabled: offeredCents === 0, onPress: () => checkout.takePayment(method, offeredCents) };
  if (method === 'card')
    return <Button {...props} label={t('payment.chargeCard', { amount })} icon="card-outline" />;
  if (offeredCents < dueCents)
    return <Button {...props} label={t('payment.addPayment', { amount })} icon="add" />;
  return <Button {...props} label={t('payment.complete')} icon="checkmark-circle" tone="success" />;
}
