import { PAYMENT_METHODS, type PaymentMethod } from '@muselet/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PAYMENT_METHOD_STYLES } from '../../constants/paymentMethods';
import { COLORS, RADIUS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useAccent } from '../../context/SectionContext';
import { useIsCompact } from '../../hooks/useIsCompact';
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
  const isCompact = useIsCompact();
  return (
    <Row role="radiogroup" aria-label={t('payment.method')} gap="xs" style={!isCompact && styles.tiles}>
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
              isCompact && styles.compactTile,
              blocker && styles.unavailable,
              isSelected && { borderWidth: 2, borderColor: main, backgroundColor: tint },
            ]}
          >
            <Icon name={PAYMENT_METHOD_STYLES[method].icon} size={blocker ? 16 : 22} color={color} />
            <AppText
              variant="smallStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={isCompact && styles.compactLabel}
            >
              {t(`common.methods.${method}`)}
            </AppText>
            {blocker && (
              <AppText color={color} numberOfLines={1} maxFontSizeMultiplier={1} style={styles.reason}>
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
  compactTile: { height: 50 },
  compactLabel: { fontSize: 11 },
  unavailable: { gap: 0, backgroundColor: COLORS.fill },
  reason: { fontSize: 10, lineHeight: 13, letterSpacing: -0.3 },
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
