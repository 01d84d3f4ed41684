import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useAccent } from '../../context/SectionContext';
import { AppText } from './AppText';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox';
  trailingIcon?: IconName;
  isFlexible?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  trailingIcon,
  isFlexible,
}: ChipProps): ReactNode {
  const { main } = useAccent();
  const color = isSelected ? COLORS.onColor : COLORS.text;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.target, isFlexible && styles.flexible]}
    >
      <Row
        gap="xs"
        justify="center"
        style={[
          styles.chip,
          isFlexible && styles.flexibleChip,
          isSelected && { backgroundColor: main, borderColor: main },
        ]}
      >
        <AppText variant="label" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto several lines. */
export function ChipGroup(props: ViewProps): ReactNode {
  return <View style={styles.group} {...props} />;
}

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
}

/** A labelled choice of one among a few options. */
export function ChipChoice<Value>({ label, options, value, onChange, error }: ChoiceProps<Value>): ReactNode {
  return (
    <Field label={label} error={error}>
      <ChipGroup role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  flexible: { flexGrow: 1, flexShrink: 1 },
  chip: {
    minHeight: 36,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  flexibleChip: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
