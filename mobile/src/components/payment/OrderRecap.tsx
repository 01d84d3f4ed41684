import { computeLineAmounts, joinParts, type Cart, type CartLine, type CartTotals } from '@muselet/domain';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useItem } from '../../hooks/useCatalogue';
import { describeUnusualVolume } from '../../utils/descriptions';
import { ItemThumbnail } from '../items/ItemThumbnail';
import { VatSummaryRows } from '../sales/VatSummaryRows';
import { AmountRow, CardList, Centered, Column, ListRow, useBottomInset } from '../ui';
import { PaymentStatus } from './PaymentStatus';

function RecapRow({ line }: { line: CartLine }): ReactNode {
  const { format } = useLocale();
  const item = useItem(line.itemId);
  return (
    <ListRow
      leading={<ItemThumbnail itemId={line.itemId} />}
      title={line.name}
      subtitle={joinParts([
        line.vintage,
        item && describeUnusualVolume(item, format),
        `${line.qty} × ${format.money(line.unitPriceCents)}`,
        line.discountPct > 0 && format.percent(-line.discountPct),
      ])}
      value={format.money(computeLineAmounts(line).lineTotalCents)}
    />
  );
}

/** Beside a tablet's keypad: what is being paid for, and what has been paid. */
export function OrderRecap({ cart, totals }: { cart: Cart; totals: CartTotals }): ReactNode {
  const { t, format } = useLocale();
  const paddingBottom = useBottomInset();
  // The keypad is painted first. The recap follows in a background render.
  const isReady = useDeferredValue(true, false);
  if (!isReady) return <Column isFlexible style={styles.panel} />;
  return (
    <Column isFlexible style={[styles.panel, { paddingBottom }]}>
      <CardList
        header={<PaymentStatus cart={cart} />}
        rows={cart.lines}
        getKey={(line) => line.id}
        renderRow={(line) => <RecapRow line={line} />}
      />
      <Centered>
        <View style={styles.totals}>
          <VatSummaryRows vatRows={totals.vatRows} />
          <AmountRow label={t('common.total')} value={format.money(totals.grossCents)} isStrong />
        </View>
      </Centered>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { borderRightWidth: 1, borderRightColor: COLORS.border, backgroundColor: COLORS.card },
  totals: { padding: SPACING.lg },
});
