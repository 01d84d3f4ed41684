import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useRegisterActions } from '../../context/RegisterActionsContext';
import { SectionContext } from '../../context/SectionContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useCartName } from '../../hooks/useCart';
import { AppText, Button, Column, EmptyState, Row } from '../ui';
import { CartCustomer } from './CartCustomer';
import { CartLines } from './CartLines';
import { CartSummary, CartTools } from './CartSummary';
import { CompletedSaleCard } from './CompletedSaleCard';

export const CART_PANEL_WIDTH = 380;

function EmptyCart(): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="cart-outline"
      title={t('register.emptyCartTitle')}
      message={t('register.emptyCartMessage')}
    />
  );
}

function AttachCustomerButton(): ReactNode {
  const { t } = useLocale();
  const { openSheet } = useRegisterActions();
  return (
    <SectionContext value="customers">
      <Button
        label={t('customers.customer')}
        icon="person-add-outline"
        variant="tinted"
        isCompact
        onPress={() => openSheet({ kind: 'customer' })}
      />
    </SectionContext>
  );
}

/** The cart beside a tablet's grid. */
export function CartPanel(): ReactNode {
  const { t } = useLocale();
  const lineCount = useStore(useShopRuntime().orders.store, ({ cart }) => cart.lines.length);
  const cartName = useCartName();
  const scrollRef = useRef<ScrollView>(null);
  const shownLineCountRef = useRef(lineCount);

  function revealNewLine(): void {
    if (lineCount > shownLineCountRef.current) scrollRef.current?.scrollToEnd();
    shownLineCountRef.current = lineCount;
  }

  return (
    <Column gap="sm" role="region" aria-label={t('register.cart')} style={styles.panel}>
      <Row gap="xs" style={styles.titleRow}>
        <AppText variant="heading" role="heading" numberOfLines={1} isFlexible>
          {cartName ?? t('register.cart')}
        </AppText>
        {lineCount > 0 && <CartTools />}
      </Row>
      <CartCustomer fallback={<AttachCustomerButton />} />
      {lineCount === 0 ? (
        <>
          <CompletedSaleCard />
          <EmptyCart />
        </>
      ) : (
        <>
          <ScrollView ref={scrollRef} onContentSizeChange={revealNewLine} keyboardShouldPersistTaps="handled">
            <CartLines />
          </ScrollView>
          <CartSummary />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: CART_PANEL_WIDTH,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    borderLeftWidth: 1,
    borderLeftColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
});
