import { computeCartTotals, joinParts, type Cart } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useNow } from '../../hooks/useNow';
import { describeAge } from '../../utils/descriptions';
import {
  Column,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  requestConfirmation,
  Row,
  Sheet,
  showToast,
} from '../ui';

function ParkedOrderRow({ cart, onResumed }: { cart: Cart; onResumed: () => void }): ReactNode {
  const { t, format } = useLocale();
  const { orders } = useShopRuntime();
  const now = useNow();
  const { unitCount, grossCents } = computeCartTotals(cart);
  const name = cart.name ?? cart.lines[0]?.name ?? '';

  async function resumeOrder(): Promise<void> {
    const hadCart = orders.store.getState().cart.lines.length > 0;
    onResumed();
    await orders.openCart(cart);
    if (hadCart) showToast({ message: t('register.previousCartParked') });
  }

  async function discardOrder(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('register.deleteOrderTitle'),
      message: t('register.deleteOrderMessage', { name, amount: format.money(grossCents) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await orders.discardParkedCart(cart.id);
  }

  return (
    <Row gap="xs">
      <Column isFlexible>
        <ListRow
          title={name}
          subtitle={joinParts([
            t('common.itemCount', { count: unitCount }),
            describeAge(cart.parkedAt ?? now, now, t),
          ])}
          value={format.money(grossCents)}
          onPress={resumeOrder}
        />
      </Column>
      <IconButton
        icon="trash-outline"
        tone="neutral"
        label={t('common.deleteNamed', { name })}
        onPress={discardOrder}
      />
    </Row>
  );
}

export function ParkedOrdersSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const carts = useStore(useShopRuntime().orders.store, (state) => state.parkedCarts);
  return (
    <Sheet
      title={t('register.parkedOrders')}
      subtitle={carts.length > 0 ? t('register.resumeHint') : undefined}
      onClose={onClose}
    >
      {carts.length === 0 && (
        <Notice
          tone="neutral"
          icon="pause-circle-outline"
          title={t('register.noParkedTitle')}
          message={t('register.noParkedMessage')}
        />
      )}
      <ListCard>
        {carts.map((cart) => (
          <ParkedOrderRow key={cart.id} cart={cart} onResumed={onClose} />
        ))}
      </ListCard>
    </Sheet>
  );
}
