import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { COLORS, TEXT_STYLES, type TextVariant } from '../../constants/theme';

export const MAX_FONT_SCALE = 1.5;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

export function AppText({
  variant = 'body',
  color = COLORS.text,
  align,
  isFlexible,
  style,
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], isFlexible && styles.flexible, { color, textAlign: align }, style]}
      {...props}
    />
  );
}

/** Secondary text. */
export function Caption(props: AppTextProps): ReactNode {
  return <AppText variant="caption" color={COLORS.textSecondary} {...props} />;
}

const styles = StyleSheet.create({ ...TEXT_STYLES, flexible: { flex: 1 } });
