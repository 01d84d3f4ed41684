import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRegisterActions } from '../../context/RegisterActionsContext';
import { useShopRuntime } from '../../context/ShopContext';
import { getLastPressPoint } from '../ui';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_RADIUS = 32;

function BlockedArea(): ReactNode {
  const [{ x, y }] = useState(getLastPressPoint);
  const [isExpired, setIsExpired] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsExpired(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isExpired) return null;
  return (
    <View
      collapsable={false}
      style={[styles.area, { left: x - DOUBLE_TAP_RADIUS, top: y - DOUBLE_TAP_RADIUS }]}
    />
  );
}

/**
 * Each step of a payment puts another button under the finger: Cash replaces Pay, and a tile replaces Approved.
 * This absorbs the second tap of a double tap after Payment opens, changes or closes. The rest of the screen stays ready.
 */
export function DoubleTapBlocker(): ReactNode {
  const isPaying = useStore(useRegisterActions().sheets, (sheets) =>
    sheets.some(({ kind }) => kind === 'payment'),
  );
  const stepKey = useStore(useShopRuntime().orders.store, ({ cart }) =>
    isPaying ? [cart.id, cart.payments.length, cart.pendingChargeCents].join() : 'closed',
  );
  // The key moves the area and restarts its timeout at each step.
  return <BlockedArea key={stepKey} />;
}

const styles = StyleSheet.create({
  area: { position: 'absolute', width: 2 * DOUBLE_TAP_RADIUS, height: 2 * DOUBLE_TAP_RADIUS },
});
