import { joinParts } from '@muselet/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useCart } from '../../hooks/useCart';
import { AmountRow } from '../ui';
import { CartLineRow } from './CartLines';

/** Under the camera: the line that the last scan changed, and the cart's total. */
export function ScannedLines(): ReactNode {
  const { t, format } = useLocale();
  const { orders } = useShopRuntime();
  const { cart, totals } = useCart();
  const [lastLineId, setLastLineId] = useState<string | null>(null);

  useEffect(
    () =>
      orders.store.subscribe((state, previous) => {
        const changedLine = state.cart.lines.find((line) => !previous.cart.lines.includes(line));
        if (changedLine !== undefined) setLastLineId(changedLine.id);
      }),
    [orders],
  );

  const lastLine = cart.lines.find(({ id }) => id === lastLineId);
  return (
    <View aria-live="polite">
      {lastLine && <CartLineRow line={lastLine} />}
      <AmountRow
        label={joinParts([t('common.total'), t('common.itemCount', { count: totals.unitCount })])}
        value={format.money(totals.grossCents)}
        isStrong
      />
    </View>
  );
}
