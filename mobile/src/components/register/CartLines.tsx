import { computeLineAmounts, formatItemName, joinParts, MAX_LINE_QTY, type CartLine } from '@muselet/domain';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { COLORS, MIN_TOUCH_SIZE, SECTION_ACCENTS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useRegisterActions } from '../../context/RegisterActionsContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useItem } from '../../hooks/useCatalogue';
import { describeUnusualVolume } from '../../utils/descriptions';
import { ItemThumbnail } from '../items/ItemThumbnail';
import { AppText, Badge, Caption, Column, Divider, Row, Stepper, Touchable } from '../ui';

export function CartLineRow({ line }: { line: CartLine }): ReactNode {
  const { t, format } = useLocale();
  const { openSheet, saveLine, removeLine } = useRegisterActions();
  const item = useItem(line.itemId);
  const stockQty = item?.stockQty ?? Infinity;
  const name = joinParts([formatItemName(line), item && describeUnusualVolume(item, format)]);
  const hasCustomerPrice =
    !line.hasOpenPrice && !line.isPriceEdited && line.listPriceCents !== line.basePriceCents;
  const editLine = (): void => openSheet({ kind: 'line', line });
  return (
    <View style={styles.row}>
      <Touchable onPress={editLine} style={styles.summary}>
        <ItemThumbnail itemId={line.itemId} />
        <Column isFlexible>
          <Row align="baseline">
            <AppText variant="bodyStrong" isFlexible>
              {name}
            </AppText>
            <AppText variant="amountStrong">{format.money(computeLineAmounts(line).lineTotalCents)}</AppText>
          </Row>
          <Row gap="xs" isWrapping style={styles.prices}>
            {!line.hasOpenPrice && line.unitPriceCents !== line.basePriceCents && (
              <Caption style={styles.replacedPrice}>{format.money(line.basePriceCents)}</Caption>
            )}
            <Caption color={hasCustomerPrice ? SECTION_ACCENTS.customers.main : COLORS.textMuted}>
              {format.money(line.unitPriceCents)}
            </Caption>
            {line.discountPct > 0 && <Badge tone="accent" label={format.percent(-line.discountPct)} />}
            {!line.hasOpenPrice && line.qty > stockQty && (
              <Badge tone="warning" label={t('register.inStock', { qty: format.integer(stockQty) })} />
            )}
          </Row>
        </Column>
      </Touchable>
      <View style={styles.stepper}>
        <Stepper
          name={name}
          value={line.qty}
          max={MAX_LINE_QTY}
          onChange={(qty) => (qty === 0 ? removeLine(line) : saveLine(line, { qty }))}
        />
      </View>
    </View>
  );
}

export function CartLines(): ReactNode {
  const lines = useStore(useShopRuntime().orders.store, ({ cart }) => cart.lines);
  return (
    <View>
      {lines.map((line, index) => (
        <Fragment key={line.id}>
          {index > 0 && <Divider />}
          <CartLineRow line={line} />
        </Fragment>
      ))}
    </View>
  );
}

const STEPPER_CLEARANCE = 124;

const styles = StyleSheet.create({
  row: { marginVertical: 10 },
  summary: { flexDirection: 'row', gap: SPACING.md },
  prices: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: 2,
    alignContent: 'center',
    paddingRight: STEPPER_CLEARANCE,
  },
  replacedPrice: { textDecorationLine: 'line-through' },
  stepper: { position: 'absolute', right: 0, bottom: 0 },
});
