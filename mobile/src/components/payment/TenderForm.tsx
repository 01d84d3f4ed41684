import {
  CASH_CAP_CENTS,
  scaleRounded,
  suggestCashAmounts,
  type Cart,
  type CartTotals,
  type PaymentMethod,
} from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { COMPACT_WINDOW, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { Centered, Chip, EmptyState, Footer, Notice, Row, ScrollBody } from '../ui';
import { Keypad } from './Keypad';
import { MethodTiles } from './MethodTiles';
import { OfferedAmount } from './OfferedAmount';
import { TenderButtons } from './TenderButtons';
import { usePointsOffer } from './usePointsOffer';

/** A bar's bill is often shared between two, three or four cards. */
const SPLIT_SHARE_COUNTS = [2, 3, 4];
/** In a shorter window, such as a phone in landscape, a pinned keypad would leave no room for the amount. */
const PINNED_KEYPAD_MIN_HEIGHT = 600;

/** Takes one tender: its method, its amount and the button that applies it. */
export function TenderForm({
  cart,
  totals,
  header,
}: {
  cart: Cart;
  totals: CartTotals;
  header: ReactNode;
}): ReactNode {
  const { t, format } = useLocale();
  const chargeFailure = useStore(useShopRuntime().checkout.store, (state) =>
    state.failedCharge?.cart === cart ? state.failedCharge.outcome : null,
  );
  const { height } = useWindowDimensions();
  const isKeypadPinned = height >= PINNED_KEYPAD_MIN_HEIGHT && height < COMPACT_WINDOW.height;
  const [chosenMethod, setChosenMethod] = useState<PaymentMethod | null>(null);
  const [chosenCents, setChosenCents] = useState<number | null>(null);
  // The first key after a quick amount starts a new amount.
  const [isTyped, setIsTyped] = useState(false);

  const { dueCents, grossCents } = totals;
  const method = chosenMethod ?? (chosenCents === null ? null : 'cash');
  const takesCash = (method ?? 'cash') === 'cash';
  const points = usePointsOffer(cart, dueCents);
  const cappedCents = Math.min(chosenCents ?? dueCents, takesCash ? Infinity : dueCents);
  const offeredCents = method === 'points' ? points.getRedeemableCents(cappedCents) : cappedCents;
  const wholeAmountLabel = method === 'points' ? t('payment.maximum') : t('payment.exact');
  const quickAmounts = takesCash
    ? suggestCashAmounts(dueCents).map((cents) => ({ cents, label: format.shortMoney(cents) }))
    : SPLIT_SHARE_COUNTS.map((count) => ({ cents: scaleRounded(dueCents, 1, count), label: `1/${count}` }));

  function chooseAmount(cents: number | null, isFromKeypad: boolean): void {
    setChosenCents(cents);
    setIsTyped(isFromKeypad);
  }

  const keypad = (
    <Keypad
      cents={isTyped ? (chosenCents ?? 0) : 0}
      onChange={(cents) => chooseAmount(cents === 0 ? null : cents, true)}
    />
  );

  return (
    <>
      <ScrollBody width="narrow">
        {header}
        {chargeFailure !== null && <Notice tone="danger" message={t(`payment.failures.${chargeFailure}`)} />}
        {dueCents === 0 ? (
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('payment.nothingDueTitle')}
            message={t('payment.nothingDueMessage')}
          />
        ) : (
          <>
            {takesCash && grossCents > CASH_CAP_CENTS && (
              <Notice tone="warning" message={t('payment.cashCap')} />
            )}
            <MethodTiles selectedMethod={method} onSelect={setChosenMethod} pointsBlocker={points.blocker} />
            <OfferedAmount method={method} offeredCents={offeredCents} dueCents={dueCents} />
            <Row>
              {[{ cents: dueCents, label: wholeAmountLabel }, ...quickAmounts].map(({ cents, label }) => (
                <Chip
                  key={label}
                  label={label}
                  isFlexible
                  isSelected={method !== null && cents === cappedCents}
                  onPress={() => chooseAmount(cents, false)}
                />
              ))}
            </Row>
            {!isKeypadPinned && keypad}
          </>
        )}
      </ScrollBody>
      {/* In a short window the notices scroll, and every key stays in view. */}
      {isKeypadPinned && dueCents > 0 && (
        <Centered width="narrow">
          <View style={styles.pinnedKeypad}>{keypad}</View>
        </Centered>
      )}
      <Footer width="narrow">
        <TenderButtons method={method} offeredCents={offeredCents} dueCents={dueCents} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  pinnedKeypad: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
