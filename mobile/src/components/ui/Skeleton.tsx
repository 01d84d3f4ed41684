import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { Centered } from './ScreenBody';

const PULSE_DURATION_MS = 800;
const LINE_WIDTHS = ['62%', '48%', '70%', '54%', '66%', '44%'] as const;

export type SkeletonKind = 'list' | 'report';

/** The outline of a screen's content while it loads. */
export function Skeleton({ kind = 'list' }: { kind?: SkeletonKind }): ReactNode {
  const { t } = useLocale();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Centered isFlexible>
      <Animated.View
        role="progressbar"
        aria-label={t('common.loading')}
        style={[styles.container, pulseStyle]}
      >
        {kind === 'report' && (
          <Card gap="md">
            <View style={[styles.line, styles.short]} />
            <View style={[styles.line, styles.headline]} />
            <View style={styles.line} />
          </Card>
        )}
        <Card gap="xl">
          {LINE_WIDTHS.map((width) => (
            <Row key={width} gap="md">
              {kind === 'list' && <View style={styles.thumbnail} />}
              <Column gap="sm" isFlexible>
                <View style={[styles.line, { width }]} />
                {kind === 'list' && <View style={[styles.line, styles.short]} />}
              </Column>
              <View style={[styles.line, styles.amount]} />
            </Row>
          ))}
        </Card>
      </Animated.View>
    </Centered>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    overflow: 'hidden',
  },
  line: { height: 12, borderRadius: RADIUS.sm, backgroundColor: COLORS.border },
  short: { width: '32%' },
  headline: { width: '56%', height: 34 },
  amount: { width: 56 },
  thumbnail: { width: 44, height: 48, borderRadius: RADIUS.sm, backgroundColor: COLORS.fill },
});
