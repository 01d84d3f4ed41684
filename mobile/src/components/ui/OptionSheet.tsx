import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, CONTROL_HEIGHT, SPACING } from '../../constants/theme';
import { useAccent } from '../../context/SectionContext';
import { AppText } from './AppText';
import type { ChoiceProps } from './Chip';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/** A choice among many options. It closes when one is chosen. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactNode {
  const { main } = useAccent();
  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              style={styles.option}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            >
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={isSelected ? main : undefined}
              />
              <AppText variant={isSelected ? 'bodyStrong' : 'body'} isFlexible>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.fill,
  },
});
