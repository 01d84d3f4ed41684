import { listPaymentRows, type Totals } from '@muselet/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAYMENT_METHOD_STYLES } from '../../constants/paymentMethods';
import { RADIUS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { AmountRow, Column } from '../ui';

/** The takings of each method as one bar and a legend, largest first. */
export function PaymentBreakdown({ paymentsByMethod }: Pick<Totals, 'paymentsByMethod'>): ReactNode {
  const { t, format } = useLocale();
  const rows = listPaymentRows({ paymentsByMethod });
  if (rows.length === 0) return null;
  return (
    <Column gap="sm">
      <View aria-hidden style={styles.bar}>
        {rows.map(
          ({ method, amountCents }) =>
            amountCents > 0 && (
              <View
                key={method}
                style={[
                  styles.segment,
                  { flexGrow: amountCents, backgroundColor: PAYMENT_METHOD_STYLES[method].color },
                ]}
              />
            ),
        )}
      </View>
      {rows.map(({ method, amountCents }) => (
        <AmountRow
          key={method}
          label={t(`common.methods.${method}`)}
          value={format.money(amountCents)}
          leading={<View style={[styles.swatch, { backgroundColor: PAYMENT_METHOD_STYLES[method].color }]} />}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: RADIUS.pill, overflow: 'hidden' },
  segment: { minWidth: 3 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
