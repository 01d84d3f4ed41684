import { joinParts, type CartTotals } from '@muselet/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SECTION_ACCENTS, SHADOWS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useRegisterActions } from '../../context/RegisterActionsContext';
import { useCart } from '../../hooks/useCart';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText, Button, Column, CountBadge, Icon, IconButton, Row, Touchable } from '../ui';
import { CompletedSaleCard } from './CompletedSaleCard';

function CartPill({ name, totals }: { name: string | null; totals: CartTotals }): ReactNode {
  const { t, format } = useLocale();
  const { openSheet, parkCart, startPayment } = useRegisterActions();
  const isCompact = useIsCompact();
  const total = format.money(totals.grossCents);
  return (
    <Row style={styles.pill}>
      <Touchable
        aria-label={joinParts(
          [t('register.viewCart'), t('common.itemCount', { count: totals.unitCount }), total],
          ', ',
        )}
        onPress={() => openSheet({ kind: 'cart' })}
        style={styles.summary}
      >
        <View>
          <Icon name="cart" size={26} color={COLORS.onColor} />
          <CountBadge count={totals.unitCount} style={styles.count} />
        </View>
        <Column isFlexible>
          <AppText variant="small" color={COLORS.onColorSecondary} numberOfLines={1}>
            {name ?? t('register.viewCart')}
          </AppText>
          <AppText variant="amountStrong" color={COLORS.onColor} style={!isCompact && styles.total}>
            {total}
          </AppText>
        </Column>
      </Touchable>
      {name !== null && !isCompact && (
        <IconButton
          icon="pause"
          variant="header"
          label={t('register.parkOrder')}
          onPress={() => parkCart(name)}
          style={styles.park}
        />
      )}
      <Button label={t('register.pay')} variant="white" isCompact onPress={startPayment} style={styles.pay} />
    </Row>
  );
}

/** Floats over a phone's grid: the cart pill during a sale, and the change after it. */
export function CartDock(): ReactNode {
  const { cart, totals } = useCart();
  return (
    <View style={styles.dock}>
      {totals.unitCount > 0 ? (
        <CartPill name={cart.name} totals={totals} />
      ) : (
        <CompletedSaleCard isFloating />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, bottom: SPACING.md },
  pill: {
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: SECTION_ACCENTS.register.main,
    boxShadow: SHADOWS.floating,
  },
  summary: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingLeft: SPACING.lg,
  },
  count: { position: 'absolute', top: -8, left: 16 },
  total: { fontSize: 18 },
  park: { borderRadius: RADIUS.pill },
  pay: { minWidth: 88, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.pill },
});
