import { createContext, useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { COLORS, FONTS } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { MAX_FONT_SCALE } from './AppText';

export const IsInSheetContext = createContext(false);

/** An unframed text input. Inside a sheet, it lifts the sheet above the keyboard. */
export function BaseInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const { SheetTextInput } = useServices();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={COLORS.textSecondary}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The frame around the input shows focus, so the input itself has no outline.
  input: {
    flex: 1,
    minWidth: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: COLORS.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
