import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { AppText } from './AppText';
import { IconButton } from './Button';

interface StepperProps {
  /** What is being counted, for screen readers. */
  name: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ name, value, min = 0, max, onChange }: StepperProps): ReactNode {
  const { t } = useLocale();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        tone="neutral"
        label={t('common.decrease', { name })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="amountStrong" align="center" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="add"
        tone="neutral"
        label={t('common.increase', { name })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.fill,
  },
  value: { minWidth: 20 },
});
