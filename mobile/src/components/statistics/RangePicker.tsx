import { addDays, getUnitStart, type DateRange, type RangeUnit } from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useToday } from '../../hooks/useNow';
import type { Formatters } from '../../utils/formatters';
import { Button, Chip, ChipBar, Row, TwoColumns } from '../ui';

export interface RangeChoice {
  /** Null for a custom range. */
  unit: RangeUnit | null;
  range: DateRange;
}

export function buildPresetChoice(unit: RangeUnit, today: string): RangeChoice {
  return { unit, range: { from: getUnitStart(today, unit), to: today } };
}

export function describeRange({ from, to }: DateRange, format: Formatters): string {
  return from === to
    ? format.dateTitle(from, 'full')
    : `${format.date(from, 'medium')} – ${format.date(to, 'medium')}`;
}

/** The presets, and the two dates. Changing either date makes the range custom. */
export function RangePicker({
  choice,
  onChange,
}: {
  choice: RangeChoice;
  onChange: (choice: RangeChoice) => void;
}): ReactNode {
  const { t, format } = useLocale();
  const { DatePicker } = useServices();
  const today = useToday();
  const isCompact = useIsCompact();
  const [pickedEnd, setPickedEnd] = useState<keyof DateRange | null>(null);
  const presets = [
    { label: t('statistics.presets.day'), ...buildPresetChoice('day', today) },
    { label: t('statistics.presets.week'), ...buildPresetChoice('week', today) },
    { label: t('statistics.presets.month'), ...buildPresetChoice('month', today) },
    {
      label: t('statistics.lastMonth'),
      ...buildPresetChoice('month', addDays(getUnitStart(today, 'month'), -1)),
    },
    { label: t('statistics.presets.year'), ...buildPresetChoice('year', today) },
  ];

  const chips = presets.map(({ label, unit, range }) => (
    <Chip
      key={label}
      label={label}
      isFlexible={!isCompact}
      isSelected={choice.unit === unit && choice.range.to === range.to}
      onPress={() => onChange({ unit, range })}
    />
  ));

  /** The other end follows, so the range is never reversed. */
  function changeEnd(end: keyof DateRange, date: string): void {
    const range = { ...choice.range, [end]: date };
    onChange({ unit: null, range: range.from > range.to ? { from: date, to: date } : range });
  }

  return (
    <View style={styles.picker}>
      <TwoColumns
        first={
          isCompact ? (
            <View style={styles.bar}>
              <ChipBar>{chips}</ChipBar>
            </View>
          ) : (
            <Row gap="xs" isWrapping>
              {chips}
            </Row>
          )
        }
        second={
          <Row>
            {(['from', 'to'] as const).map((end) => (
              <Button
                key={end}
                label={t(`statistics.ends.${end}`, { date: format.date(choice.range[end], 'numeric') })}
                icon={isCompact ? undefined : 'calendar-outline'}
                variant="tinted"
                isCompact
                isFlexible
                onPress={() => setPickedEnd(end)}
              />
            ))}
          </Row>
        }
      />
      {pickedEnd !== null && (
        <DatePicker
          title={t(`statistics.endTitles.${pickedEnd}`)}
          date={choice.range[pickedEnd]}
          maxDate={today}
          onSelect={(date) => changeEnd(pickedEnd, date)}
          onClose={() => setPickedEnd(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  // The bar has its own padding, and scrolls from edge to edge.
  bar: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
});
