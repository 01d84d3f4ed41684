import { isPaymentStarted, joinParts } from '@muselet/domain';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useRegisterActions } from '../../context/RegisterActionsContext';
import { useServices } from '../../context/ServicesContext';
import { useShop, useShopRuntime } from '../../context/ShopContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import { EmptyCatalogue } from '../items/EmptyCatalogue';
import { BarcodeSearchField } from '../scanner/BarcodeSearchField';
import { Button, Column, IconButton, Screen } from '../ui';
import { CartCustomer } from './CartCustomer';
import { CartDock } from './CartDock';
import { CartPanel } from './CartPanel';
import { ItemGrid } from './ItemGrid';
import { RegisterAlerts } from './RegisterAlerts';
import { RegisterSheets } from './RegisterSheets';

function ParkedButton(): ReactNode {
  const { t } = useLocale();
  const { openSheet } = useRegisterActions();
  const count = useStore(useShopRuntime().orders.store, (state) => state.parkedCarts.length);
  const props = {
    icon: 'pause-circle-outline',
    variant: 'header',
    label: joinParts([t('register.parked'), count > 0 && count]),
    onPress: () => openSheet({ kind: 'parked' }),
  } as const;
  return useIsTablet() ? <Button {...props} isCompact /> : <IconButton {...props} badgeCount={count} />;
}

/** Opens what the Register must show when it gains focus, and closes its sheets when it loses it. */
function useRegisterFocus(): void {
  const { orders, register } = useShopRuntime();
  const { openSheet, closeAllSheets } = useRegisterActions();
  const { sheet } = useLocalSearchParams<{ sheet?: string }>();

  useFocusEffect(useServices().keepScreenAwake);
  useFocusEffect(
    useCallback(() => {
      // A payment that a crash interrupted resumes by itself.
      if (isPaymentStarted(orders.store.getState().cart)) openSheet({ kind: 'payment' });
      else if (!register.store.getState().hasChosenUse) openSheet({ kind: 'setup' });
      return closeAllSheets;
    }, [orders, register, openSheet, closeAllSheets]),
  );
  // Another screen can link to a sheet. The parameter is consumed, so that the same link works again.
  useFocusEffect(
    useCallback(() => {
      if (sheet !== 'parked' && sheet !== 'payment' && sheet !== 'setup') return;
      openSheet({ kind: sheet });
      router.setParams({ sheet: undefined });
    }, [openSheet, sheet]),
  );
}

/** The search text belongs to one cart, so the next customer starts on the whole grid. */
function useCartQuery(): [string, (query: string) => void] {
  const { orders } = useShopRuntime();
  const [query, setQuery] = useState('');
  useEffect(
    () =>
      orders.store.subscribe(({ cart }, previous) => {
        if (cart.id !== previous.cart.id) setQuery('');
      }),
    [orders],
  );
  return [query, setQuery];
}

/** False once the shop has an item or this register holds an order. */
function useHasNothingToSell(): boolean {
  const { tileLayout, orders } = useShopRuntime();
  const hasItems = useStore(tileLayout, ({ items }) => items.length > 0);
  return useStore(
    orders.store,
    ({ cart, parkedCarts }) => !hasItems && cart.lines.length + parkedCarts.length === 0,
  );
}

function RegisterContent(): ReactNode {
  const { t } = useLocale();
  const isTablet = useIsTablet();
  const { addBarcode, openSheet } = useRegisterActions();
  const registerName = useStore(
    useShopRuntime().register.store,
    ({ assignment }) => assignment?.isRetired === false && assignment.name,
  );
  const [query, setQuery] = useCartQuery();
  const deferredQuery = useDeferredValue(query);
  const header = {
    section: 'register',
    title: t('shell.tabs.index'),
    subtitle: joinParts([useShop().name, registerName]),
    isTab: true,
  } as const;
  const hasNothingToSell = useHasNothingToSell();

  if (hasNothingToSell)
    return (
      <Screen {...header}>
        <RegisterAlerts />
        <EmptyCatalogue />
      </Screen>
    );
  return (
    <Screen
      {...header}
      actions={
        <>
          <ParkedButton />
          {!isTablet && (
            <IconButton
              icon="person-add-outline"
              variant="header"
              label={t('customers.customer')}
              onPress={() => openSheet({ kind: 'customer' })}
            />
          )}
        </>
      }
      search={
        <BarcodeSearchField
          query={query}
          onChange={setQuery}
          onBarcode={addBarcode}
          onOpenCamera={() => openSheet({ kind: 'scanner' })}
        />
      }
    >
      <RegisterAlerts />
      {!isTablet && <CartCustomer isStrip />}
      <View style={styles.body}>
        <Column isFlexible>
          <ItemGrid query={deferredQuery} />
          {!isTablet && <CartDock />}
        </Column>
        {isTablet && <CartPanel />}
      </View>
    </Screen>
  );
}

export function RegisterScreen(): ReactNode {
  useRegisterFocus();
  return (
    <>
      <RegisterContent />
      <RegisterSheets />
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, flexDirection: 'row' } });
