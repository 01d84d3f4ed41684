import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShopRuntime } from '../../context/ShopContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Each step of a payment puts another button under the finger: Cash replaces Pay, and a tile replaces Approved.
 * This absorbs the second tap of a double tap after Payment opens, changes or closes.
 */
export function DoubleTapBlocker(): ReactNode {
  const isPaying = usePathname() === '/payment';
  const paymentCart = useStore(useShopRuntime().orders.store, ({ cart }) => (isPaying ? cart : null));
  const isSettled = useDebouncedValue(paymentCart, DOUBLE_TAP_TIMEOUT_MS) === paymentCart;
  return !isSettled && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
