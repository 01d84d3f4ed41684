import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useLoyaltyRule } from '../../hooks/useCustomers';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText, Caption, Card, Column } from '../ui';
import type { Offer } from './TenderButtons';

export function OfferedAmount({ method, offeredCents, dueCents }: Offer): ReactNode {
  const { t, format } = useLocale();
  const isCompact = useIsCompact();
  const { centsPerPoint } = useLoyaltyRule();
  const hasChange = (method ?? 'cash') === 'cash' && offeredCents >= dueCents;
  const differenceCents = Math.abs(offeredCents - dueCents);
  const differenceColor = hasChange ? COLORS.success : COLORS.warning;

  function getAmountLabel(): string {
    if (method === 'points') return t('customers.pointCount', { count: offeredCents / centsPerPoint });
    return method === 'cash' ? t('payment.cashReceived') : t('common.amount');
  }

  return (
    <Card style={[styles.offered, isCompact && styles.compact]}>
      <Column accessible>
        <Caption>{getAmountLabel()}</Caption>
        <AppText variant="amountMedium" color={method === null ? COLORS.textSecondary : COLORS.text}>
          {format.money(offeredCents)}
        </AppText>
      </Column>
      <Column accessible align="flex-end" aria-live="polite" style={styles.difference}>
        <Caption>{hasChange ? t('payment.change') : t('payment.remaining')}</Caption>
        <AppText
          variant="amountMedium"
          color={differenceCents === 0 ? COLORS.textSecondary : differenceColor}
        >
          {format.money(differenceCents)}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  offered: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACING.md },
  compact: { paddingVertical: SPACING.xs },
  difference: { flexGrow: 1 },
});
