import { useContext, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { SectionContext, useAccent } from '../../context/SectionContext';
import { AppText } from './AppText';
import { BaseInput } from './BaseInput';
import { Field, type FieldProps } from './Field';
import { Row } from './Layout';

/** The keyboard and autofill settings for each kind of value. */
const INPUT_PROPS_BY_KIND = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, TextInputProps {
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
  /** Shown after the value, such as € or %. */
  unit?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isFlexible,
  kind = 'text',
  unit,
  trailing,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  // A focus ring in the Register's claret would look like an error.
  const focusTone = useContext(SectionContext) === 'register' ? 'neutral' : 'accent';
  const accent = useAccent(error === undefined ? focusTone : 'danger');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isFlexible={isFlexible}>
      <Row
        gap="xs"
        style={[
          fieldStyles.frame,
          isFocused && { borderColor: accent.main, boxShadow: `0 0 0 3px ${accent.tint}` },
          error !== undefined && styles.invalid,
        ]}
      >
        <BaseInput
          aria-label={label}
          {...INPUT_PROPS_BY_KIND[kind]}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {unit !== undefined && (
          <AppText color={COLORS.textSecondary} style={styles.unit}>
            {unit}
          </AppText>
        )}
        {trailing}
      </Row>
    </Field>
  );
}

export const fieldStyles = StyleSheet.create({
  frame: {
    minHeight: 50,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.fieldBorder,
    backgroundColor: COLORS.card,
  },
});

const styles = StyleSheet.create({
  invalid: { borderColor: COLORS.danger },
  input: { minHeight: 48, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  multiline: { minHeight: 76, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  unit: { paddingRight: SPACING.md },
});
