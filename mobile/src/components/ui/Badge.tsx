import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, RADIUS, SPACING, type Tone } from '../../constants/theme';
import { useAccent } from '../../context/SectionContext';
import { AppText } from './AppText';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { main, tint } = useAccent(tone);
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <AppText variant="smallStrong" color={main} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={[styles.count, style]}>
      <AppText variant="smallStrong" maxFontSizeMultiplier={1} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.pill },
  count: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.highlight,
  },
});
