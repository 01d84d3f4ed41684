import { computeAverageSaleCents, joinParts, type Totals } from '@muselet/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { AppText, Caption, Card, Row } from '../ui';
import { PaymentBreakdown } from './PaymentBreakdown';

export function TakingsCard({ totals, badge }: { totals: Totals; badge?: ReactNode }): ReactNode {
  const { t, format } = useLocale();
  const average =
    totals.salesCount > 0 &&
    t('dayReport.average', { amount: format.money(computeAverageSaleCents(totals)) });
  return (
    <Card gap="md">
      <View>
        <Row justify="space-between" style={styles.labelRow}>
          <Caption>{t('dayReport.takings')}</Caption>
          {badge}
        </Row>
        <AppText variant="amountLarge">{format.money(totals.grossCents)}</AppText>
        <Caption>{joinParts([t('common.saleCount', { count: totals.salesCount }), average])}</Caption>
      </View>
      <PaymentBreakdown paymentsByMethod={totals.paymentsByMethod} />
    </Card>
  );
}

// A badge that wraps goes above the label, not between it and its amount.
const styles = StyleSheet.create({ labelRow: { flexWrap: 'wrap-reverse' } });
