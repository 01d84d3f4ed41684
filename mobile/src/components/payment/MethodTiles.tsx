import { PAYMENT_METHODS, type PaymentMethod } from '@muselet/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PAYMENT_METHOD_STYLES } from '../../constants/paymentMethods';
import { COLORS, COMPACT_WINDOW, RADIUS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useAccent } from '../../context/SectionContext';
import { AppText, Icon, Row, Touchable } from '../ui';
import type { PointsOffer } from './usePointsOffer';

interface MethodTilesProps {
  selectedMethod: PaymentMethod | null;
  onSelect: (method: PaymentMethod) => void;
  pointsBlocker: PointsOffer['blocker'];
}

export function MethodTiles({ selectedMethod, onSelect, pointsBlocker }: MethodTilesProps): ReactNode {
  const { t } = useLocale();
  const { main, tint } = useAccent();
  const { width, height } = useWindowDimensions();
  const isNarrow = width < COMPACT_WINDOW.width;
  const isShort = height < COMPACT_WINDOW.height;
  return (
    <Row role="radiogroup" aria-label={t('payment.method')} gap="xs" style={!isNarrow && styles.tiles}>
      {PAYMENT_METHODS.map((method) => {
        const isSelected = method === selectedMethod;
        const blocker = method === 'points' ? pointsBlocker : null;
        const color = isSelected ? main : COLORS.textMuted;
        return (
          <Touchable
            key={method}
            role="radio"
            aria-checked={isSelected}
            onPress={blocker?.onPress ?? (() => onSelect(method))}
            style={[
              styles.tile,
              isShort && styles.shortTile,
              blocker && styles.unavailable,
              isSelected && { borderWidth: 2, borderColor: main, backgroundColor: tint },
            ]}
          >
            {blocker === null && <Icon name={PAYMENT_METHOD_STYLES[method].icon} size={22} color={color} />}
            <AppText
              variant="smallStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={isNarrow && styles.narrowLabel}
            >
              {t(`common.methods.${method}`)}
            </AppText>
            {blocker && (
              <AppText color={color} align="center" maxFontSizeMultiplier={1} style={styles.reason}>
                {blocker.label}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 6 },
  shortTile: { height: 50 },
  narrowLabel: { fontSize: 11 },
  unavailable: { backgroundColor: COLORS.fill },
  reason: { paddingHorizontal: SPACING.xs, fontSize: 10, lineHeight: 11, letterSpacing: -0.3 },
  tile: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
});
