import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useAccent } from '../../context/SectionContext';
import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

export interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is one switch, so that it is a large target and one stop for a screen reader. */
export function SwitchField({ label, hint, value, onChange }: SwitchFieldProps): ReactNode {
  const { main } = useAccent();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column isFlexible>
        <AppText variant="bodyMedium">{label}</AppText>
        {hint !== undefined && <Caption>{hint}</Caption>}
      </Column>
      <View style={[styles.track, value && { backgroundColor: main, alignItems: 'flex-end' }]}>
        <View style={styles.thumb}>{value && <Icon name="checkmark" size={16} color={main} />}</View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  track: { width: 52, padding: 3, borderRadius: RADIUS.pill, backgroundColor: COLORS.fieldBorder },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.card,
  },
});
