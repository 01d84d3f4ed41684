import { joinParts } from '@muselet/domain';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, CONTENT_MAX_WIDTHS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useCart } from '../../hooks/useCart';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsTablet } from '../../hooks/useIsTablet';
import { AppText, Caption, Column, ScreenOverlay } from '../ui';
import { CardChargeSheet } from './CardChargeSheet';
import { OrderRecap } from './OrderRecap';
import { PaymentStatus } from './PaymentStatus';
import { TenderForm } from './TenderForm';
import { useRemovePayments } from './useRemovePayments';

function AmountDue({ cents }: { cents: number }): ReactNode {
  const { t, format } = useLocale();
  const isCompact = useIsCompact();
  return (
    <Column align="center" accessible aria-live="polite" style={isCompact && styles.compactDue}>
      <AppText variant="caption" color={COLORS.onColorSecondary}>
        {t('payment.amountDue')}
      </AppText>
      <AppText
        variant={isCompact ? 'amountMedium' : 'amountHero'}
        color={COLORS.onColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
      >
        {format.money(cents)}
      </AppText>
    </Column>
  );
}

/** An overlay on the Register, not a route, so that a sale waits for no navigation. */
export function PaymentScreen({ onClose }: { onClose: () => void }): ReactNode {
  const { t, format } = useLocale();
  const { haptics } = useServices();
  const { cart, totals } = useCart();
  const isTablet = useIsTablet();
  const removePayments = useRemovePayments();
  const isFinished = cart.lines.length === 0;
  const { runAction: abandonPayment } = useAction(async () => {
    if (cart.pendingChargeCents !== null) return;
    if (cart.payments.length === 0 || (await removePayments(cart.payments))) onClose();
  });
  const returnToRegister = useEffectEvent(() => {
    haptics.play('success');
    onClose();
  });

  useEffect(() => {
    if (isFinished) returnToRegister();
  }, [isFinished]);
  if (isFinished) return null;

  return (
    <ScreenOverlay
      onClose={abandonPayment}
      section="register"
      title={t('payment.title')}
      actions={
        <Caption color={COLORS.onColorSecondary} align="right" style={styles.summary}>
          {joinParts([t('common.itemCount', { count: totals.unitCount }), format.money(totals.grossCents)])}
        </Caption>
      }
      hero={<AmountDue cents={totals.dueCents} />}
    >
      <View style={styles.body}>
        {isTablet && <OrderRecap cart={cart} totals={totals} />}
        <Column isFlexible={!isTablet} style={isTablet && styles.tabletForm}>
          {/* The key resets the method and the typed amount after each tender. */}
          <TenderForm
            key={cart.payments.length}
            cart={cart}
            totals={totals}
            header={!isTablet && <PaymentStatus cart={cart} />}
          />
        </Column>
      </View>
      {cart.pendingChargeCents !== null && <CardChargeSheet amountCents={cart.pendingChargeCents} />}
    </ScreenOverlay>
  );
}

const styles = StyleSheet.create({
  compactDue: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -SPACING.sm },
  summary: { maxWidth: '50%' },
  body: { flex: 1, flexDirection: 'row' },
  tabletForm: { width: '56%', maxWidth: CONTENT_MAX_WIDTHS.narrow },
});
