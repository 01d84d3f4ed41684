import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { COLORS, FONTS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { AppText } from './AppText';
import { Button } from './Button';
import type { ChoiceProps } from './Chip';
import { Field } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { fieldStyles } from './TextField';
import { Touchable } from './Touchable';

/** The platform's picker: a drop-down, or on iOS a wheel in a sheet. */
export function SelectField<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceProps<Value>): ReactNode {
  const { t } = useLocale();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedLabel = options.find((option) => option.value === value)?.label;

  const picker = (
    <Picker
      aria-label={label}
      // The native pickers ignore aria-label.
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={String(value)}
      // The option is found by index, because a picker does not preserve the type of its values.
      onValueChange={(_text, index) => {
        const option = options[index];
        if (option !== undefined) onChange(option.value);
      }}
      style={!isWheel && styles.dropdown}
      itemStyle={styles.wheelItem}
    >
      {options.map((option) => (
        <Picker.Item key={String(option.value)} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );

  return (
    <Field label={label} error={error}>
      {isWheel ? (
        <Touchable
          aria-label={label}
          accessibilityValue={{ text: selectedLabel }}
          onPress={() => setIsWheelOpen(true)}
          style={[fieldStyles.frame, styles.opener]}
        >
          <AppText isFlexible>{selectedLabel}</AppText>
          <Icon name="chevron-down" />
        </Touchable>
      ) : (
        <View style={[fieldStyles.frame, styles.dropdownFrame]}>{picker}</View>
      )}
      {isWheelOpen && (
        <Sheet title={label} onClose={() => setIsWheelOpen(false)}>
          {picker}
          <Button label={t('common.done')} onPress={() => setIsWheelOpen(false)} />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  opener: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.md },
  dropdownFrame: { justifyContent: 'center', paddingHorizontal: SPACING.sm },
  dropdown: {
    minHeight: 48,
    borderWidth: 0,
    backgroundColor: COLORS.transparent,
    color: COLORS.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  wheelItem: { color: COLORS.text },
});
