import { getCartItemQty, resolveUnitPrice } from '@muselet/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { COLORS, RADIUS, SECTION_ACCENTS, SHADOWS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useRegisterActions } from '../../context/RegisterActionsContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useItem } from '../../hooks/useCatalogue';
import { describeItem } from '../../utils/descriptions';
import { ItemArtwork } from '../items/ItemArtwork';
import { StockBadge } from '../items/StockBadge';
import { AppText, Caption, Row, Touchable } from '../ui';

const ARTWORK_HEIGHT = 84;

/** Subscribes to its own item and its own quantity in the cart, so adding an item re-renders no other tile. */
export function ItemTile({ itemId }: { itemId: string }): ReactNode {
  const { t, format } = useLocale();
  const { addItem, editItem } = useRegisterActions();
  const item = useItem(itemId);
  const { priceList } = useStore(useShopRuntime().cartPricing);
  const qty = useStore(useShopRuntime().orders.store, ({ cart }) => getCartItemQty(cart, itemId));

  if (item === undefined) return null;
  return (
    <Touchable onPress={() => addItem(item)} onLongPress={() => editItem(item)} style={styles.tile}>
      <ItemArtwork item={item} height={ARTWORK_HEIGHT} />
      <View style={styles.details}>
        <AppText variant="labelStrong" numberOfLines={2} style={styles.name}>
          {item.name}
        </AppText>
        <Caption variant="small" numberOfLines={1}>
          {describeItem(item, format) || item.category}
        </Caption>
        <Row gap="xs" justify="space-between" style={styles.priceRow}>
          <AppText variant="amountStrong">
            {item.hasOpenPrice ? t('items.openPrice') : format.money(resolveUnitPrice(item, priceList))}
          </AppText>
          <StockBadge item={item} />
        </Row>
      </View>
      {qty > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.selection]}>
          <View style={styles.qty}>
            <AppText variant="labelStrong" color={COLORS.onColor}>
              {qty}
            </AppText>
          </View>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    margin: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.card,
    boxShadow: SHADOWS.outlined,
    overflow: 'hidden',
  },
  details: { flexGrow: 1, paddingHorizontal: 10, paddingVertical: SPACING.sm },
  name: { letterSpacing: -0.2 },
  // A badge that wraps goes above the price, so the prices of a row of tiles stay aligned.
  priceRow: { flexWrap: 'wrap-reverse', marginTop: 'auto', paddingTop: SPACING.xs },
  selection: {
    alignItems: 'flex-end',
    padding: 6,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: SECTION_ACCENTS.register.main,
  },
  qty: {
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: SECTION_ACCENTS.register.main,
  },
});
