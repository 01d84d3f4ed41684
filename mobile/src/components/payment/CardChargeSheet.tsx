import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { COLORS, SECTION_ACCENTS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useShopRuntime } from '../../context/ShopContext';
import { AppText, Button, Column, IconTile, Row, Sheet } from '../ui';

/** Open while a card charge has no outcome. It cannot be dismissed, since the customer may have been charged. */
export function CardChargeSheet({ amountCents }: { amountCents: number }): ReactNode {
  const { t, format } = useLocale();
  const { cardTerminal } = useServices();
  const { checkout } = useShopRuntime();
  const isCharging = useStore(checkout.store, (state) => state.isCharging);
  const chargingStep = cardTerminal.reportOutcome === undefined ? 'waiting' : 'manual';
  const step = isCharging ? chargingStep : 'interrupted';

  return (
    <Sheet title={t('payment.cardTitle')} onClose={null}>
      <Column align="center" gap="sm" style={styles.summary}>
        <IconTile icon="card-outline" />
        <AppText variant="amountLarge">{format.money(amountCents)}</AppText>
        <AppText color={COLORS.textMuted} align="center">
          {t(`payment.cardSteps.${step}`)}
        </AppText>
        {step === 'waiting' && (
          <ActivityIndicator aria-label={t('common.loading')} color={SECTION_ACCENTS.register.main} />
        )}
      </Column>
      {step !== 'waiting' && (
        <Column gap="sm">
          <Button
            label={t('payment.outcomes.approved')}
            icon="checkmark-circle"
            tone="success"
            onPress={() => checkout.reportChargeOutcome('approved')}
          />
          <Row>
            <Button
              label={t('payment.outcomes.declined')}
              variant="tinted"
              tone="danger"
              isFlexible
              onPress={() => checkout.reportChargeOutcome('declined')}
            />
            <Button
              label={t('payment.outcomes.cancelled')}
              variant="tinted"
              tone="neutral"
              isFlexible
              onPress={() => checkout.reportChargeOutcome('cancelled')}
            />
          </Row>
        </Column>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { padding: SPACING.md } });
