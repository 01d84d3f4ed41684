import {
  buildRevenueBars,
  getChartUnit,
  type DateRange,
  type DayFigures,
  type RevenueBar,
} from '@muselet/domain';
import { nice, ticks } from 'd3-array';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { COLORS, FONTS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useAccent } from '../../context/SectionContext';
import { AppText, Caption, Card, Row } from '../ui';
import { describeRange } from './RangePicker';

const CHART_HEIGHT = 190;
const PLOT_TOP = 10;
const PLOT_BOTTOM = CHART_HEIGHT - 24;
const TICK_COUNT = 4;
const LABEL_CHARACTER_WIDTH = 6.5;
const MIN_LABEL_SPACING = 48;
const MAX_BAR_WIDTH = 44;
/** Keeps the axis in whole euros when every bar is zero or tiny. */
const MIN_AXIS_CENTS = 1000;
const LABEL_STYLE = { fontFamily: FONTS.regular, fontSize: 11, fill: COLORS.textSecondary };

export function RevenueChart({ range, days }: { range: DateRange; days: readonly DayFigures[] }): ReactNode {
  const { t, format } = useLocale();
  const { main } = useAccent();
  const [width, setWidth] = useState(0);
  const [selectedStart, setSelectedStart] = useState<string | null>(null);

  const unit = getChartUnit(range);
  const bars = buildRevenueBars(range, days);
  const amounts = bars.map((bar) => bar.grossCents);
  const selectedBar =
    bars.find((bar) => bar.from === selectedStart) ?? bars[amounts.indexOf(Math.max(...amounts))];
  const [minCents, maxCents] = nice(
    Math.min(0, ...amounts),
    Math.max(MIN_AXIS_CENTS, ...amounts),
    TICK_COUNT,
  );
  const axisCents = ticks(minCents, maxCents, TICK_COUNT);
  const plotLeft =
    SPACING.sm +
    LABEL_CHARACTER_WIDTH * Math.max(...axisCents.map((cents) => format.shortMoney(cents).length));
  const slotWidth = Math.max(0, width - plotLeft) / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.7);
  const labelStep = Math.ceil(MIN_LABEL_SPACING / slotWidth);
  const getY = (cents: number): number =>
    PLOT_BOTTOM - ((cents - minCents) / (maxCents - minCents)) * (PLOT_BOTTOM - PLOT_TOP);

  function renderBar(bar: RevenueBar, index: number): ReactNode {
    const center = plotLeft + (index + 0.5) * slotWidth;
    const hasLabel = index % labelStep === 0 && center + MIN_LABEL_SPACING / 2.5 <= width;
    return (
      <G key={bar.from}>
        <Rect
          x={center - barWidth / 2}
          y={getY(Math.max(0, bar.grossCents))}
          width={barWidth}
          height={Math.abs(getY(bar.grossCents) - getY(0))}
          rx={Math.min(3, barWidth / 2)}
          fill={bar.grossCents < 0 ? COLORS.danger : main}
          opacity={bar === selectedBar ? 1 : 0.45}
        />
        {hasLabel && (
          <Text {...LABEL_STYLE} x={center} y={CHART_HEIGHT - 6} textAnchor="middle">
            {format.date(bar.from, unit === 'month' ? 'shortMonth' : 'short')}
          </Text>
        )}
      </G>
    );
  }

  return (
    <Card title={t(`statistics.chartTitles.${unit}`)}>
      {selectedBar && (
        <Row aria-live="polite">
          <Caption isFlexible>{describeRange(selectedBar, format)}</Caption>
          <AppText variant="amountStrong">{format.money(selectedBar.grossCents)}</AppText>
        </Row>
      )}
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={CHART_HEIGHT} aria-hidden>
          {axisCents.map((cents) => (
            <G key={cents}>
              <Line
                x1={plotLeft}
                x2="100%"
                y1={getY(cents)}
                y2={getY(cents)}
                stroke={cents === 0 ? COLORS.fieldBorder : COLORS.fill}
              />
              <Text {...LABEL_STYLE} x={plotLeft - 6} y={getY(cents) + 4} textAnchor="end">
                {format.shortMoney(cents)}
              </Text>
            </G>
          ))}
          {width > 0 && bars.map(renderBar)}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.targets, { left: plotLeft }]}>
          {bars.map((bar) => (
            <Pressable
              key={bar.from}
              role="button"
              aria-label={`${describeRange(bar, format)}, ${format.money(bar.grossCents)}`}
              onPress={() => setSelectedStart(bar.from)}
              style={styles.target}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ targets: { flexDirection: 'row' }, target: { flex: 1 } });
