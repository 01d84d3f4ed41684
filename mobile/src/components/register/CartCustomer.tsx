import { joinParts } from '@muselet/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, SECTION_ACCENTS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { SectionContext } from '../../context/SectionContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useCustomer } from '../../hooks/useCustomers';
import { attachCustomer } from '../../stores/cartEditing';
import { describePriceList } from '../../utils/descriptions';
import { AppText, Avatar, Caption, Column, IconButton, Row, Touchable } from '../ui';

const { main: CUSTOMER_COLOR, tint: CUSTOMER_TINT } = SECTION_ACCENTS.customers;

/** The cart's customer, with their price list and points. Shows `fallback` when the cart has none. */
export function CartCustomer({ fallback, isStrip }: { fallback?: ReactNode; isStrip?: boolean }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const runtime = useShopRuntime();
  const customerId = useStore(runtime.orders.store, ({ cart }) => cart.customerId);
  const customer = useCustomer(customerId);
  const { priceList } = useStore(runtime.cartPricing);
  if (customerId === null) return fallback;

  const name = customer?.name ?? t('customers.deletedName');
  return (
    <SectionContext value="customers">
      <Row style={[styles.card, isStrip && styles.strip]}>
        <Touchable
          disabled={customer === undefined}
          onPress={() => router.navigate(`/customer/${customerId}`)}
          style={styles.summary}
        >
          <Avatar name={name} size={38} />
          <Column isFlexible>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {name}
            </AppText>
            <Caption color={CUSTOMER_COLOR} numberOfLines={2}>
              {joinParts([
                priceList && describePriceList(priceList, locale),
                customer && t('customers.pointCount', { count: customer.points }),
              ])}
            </Caption>
          </Column>
        </Touchable>
        <IconButton
          icon="close"
          tone="neutral"
          label={t('customers.detach')}
          onPress={() => attachCustomer(runtime, null)}
        />
      </Row>
    </SectionContext>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: SPACING.md, borderRadius: RADIUS.md, backgroundColor: CUSTOMER_TINT },
  strip: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, borderRadius: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
