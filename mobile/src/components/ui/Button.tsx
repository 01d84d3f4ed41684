import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  COLORS,
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  type Accent,
  type Tone,
} from '../../constants/theme';
import { useAccent } from '../../context/SectionContext';
import { useAction, type Action } from '../../hooks/useAction';
import { AppText } from './AppText';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** `header` and `white` sit on a colored background. */
type ButtonVariant = 'filled' | 'tinted' | 'plain' | 'header' | 'white';

interface ButtonProps {
  label: string;
  /** If it returns a promise, the button shows progress and ignores taps until it settles. */
  onPress: Action;
  icon?: IconName;
  variant?: ButtonVariant;
  tone?: Tone;
  isDisabled?: boolean;
  /** Shows progress for work that was started elsewhere, such as by the keyboard's return key. */
  isBusy?: boolean;
  isCompact?: boolean;
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: ButtonVariant, accent: Accent): { backgroundColor: string; color: string } {
  switch (variant) {
    case 'filled':
      return { backgroundColor: accent.main, color: COLORS.onColor };
    case 'tinted':
      return { backgroundColor: accent.tint, color: accent.main };
    case 'plain':
      return { backgroundColor: COLORS.transparent, color: accent.main };
    case 'header':
      return { backgroundColor: COLORS.onColorFill, color: COLORS.onColor };
    case 'white':
      return { backgroundColor: COLORS.card, color: accent.main };
  }
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone,
  isDisabled,
  isBusy,
  isCompact,
  isFlexible,
  style,
}: ButtonProps): ReactNode {
  const { backgroundColor, color } = getButtonColors(variant, useAccent(tone));
  const action = useAction(onPress);
  const isPending = action.isPending || isBusy === true;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={isPending ? undefined : action.runAction}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        { backgroundColor },
        style,
      ]}
    >
      {isPending ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'variant' | 'tone' | 'isDisabled' | 'style'
> {
  icon: IconName;
  badgeCount?: number;
}

/** `label` is read by screen readers only. */
export function IconButton({
  label,
  onPress,
  icon,
  variant = 'plain',
  tone,
  isDisabled,
  badgeCount = 0,
  style,
}: IconButtonProps): ReactNode {
  const { backgroundColor, color } = getButtonColors(variant, useAccent(tone));
  const { runAction, isPending } = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={runAction}
      style={[styles.iconButton, { backgroundColor }, style]}
    >
      {isPending ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
      {badgeCount > 0 && <CountBadge count={badgeCount} style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs, paddingHorizontal: SPACING.md },
  flexible: { flex: 1, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  badge: { position: 'absolute', top: -5, right: -5 },
});
