import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { Card } from './Card';
import { Column, Row, TwoColumns } from './Layout';
import { Centered } from './ScreenBody';

const PULSE_DURATION_MS = 800;
const LINE_WIDTHS = ['62%', '48%', '70%', '54%', '66%', '44%'] as const;

const INLINE_ROW_COUNT = 3;

/** A `table` is a wide `list`, and `columns` is a wide `report`. */
export type SkeletonKind = 'list' | 'table' | 'report' | 'columns';

function Pulse({ style, children }: ViewProps): ReactNode {
  const { t } = useLocale();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

function HeadlineOutline(): ReactNode {
  return (
    <Card gap="md">
      <View style={[styles.line, styles.short]} />
      <View style={[styles.line, styles.headline]} />
      <View style={styles.line} />
    </Card>
  );
}

function RowOutlines({ hasThumbnails, rowCount }: { hasThumbnails?: boolean; rowCount?: number }): ReactNode {
  return (
    <Card gap="xl">
      {LINE_WIDTHS.slice(0, rowCount).map((width) => (
        <Row key={width} gap="md">
          {hasThumbnails && <View style={styles.thumbnail} />}
          <Column gap="sm" isFlexible>
            <View style={[styles.line, { width }]} />
            {hasThumbnails && <View style={[styles.line, styles.short]} />}
          </Column>
          <View style={[styles.line, styles.amount]} />
        </Row>
      ))}
    </Card>
  );
}

const OUTLINES_BY_KIND = {
  list: { width: 'form', outline: <RowOutlines hasThumbnails /> },
  table: { width: 'wide', outline: <RowOutlines hasThumbnails /> },
  report: {
    width: 'form',
    outline: (
      <>
        <HeadlineOutline />
        <RowOutlines />
      </>
    ),
  },
  columns: { width: 'wide', outline: <TwoColumns first={<HeadlineOutline />} second={<RowOutlines />} /> },
} as const;

/** The outline of a screen's content while it loads. */
export function Skeleton({ kind = 'list' }: { kind?: SkeletonKind }): ReactNode {
  const { width, outline } = OUTLINES_BY_KIND[kind];
  return (
    <Centered width={width} isFlexible>
      <Pulse style={styles.container}>{outline}</Pulse>
    </Centered>
  );
}

/** The outline of one card among loaded ones. */
export function InlineSkeleton(): ReactNode {
  return (
    <Pulse>
      <RowOutlines rowCount={INLINE_ROW_COUNT} />
    </Pulse>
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
