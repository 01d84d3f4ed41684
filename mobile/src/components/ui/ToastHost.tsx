import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import {
  COLORS,
  CONTENT_MAX_WIDTHS,
  CONTROL_HEIGHT,
  RADIUS,
  SHADOWS,
  SPACING,
  TONE_ACCENTS,
} from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { ICONS_BY_TONE } from './Notice';
import { hideToast, type ToastContent } from './toast';

/** Clears the tab bar and the cart pill. */
const BOTTOM_OFFSET = 144;

function ToastMessage({ message, tone = 'success', action }: ToastContent): ReactNode {
  return (
    <Row style={[styles.toast, tone === 'danger' && styles.danger, action === undefined && styles.passive]}>
      <Icon name={ICONS_BY_TONE[tone]} color={TONE_ACCENTS[tone].tint} />
      <AppText variant="label" color={COLORS.onColor} isFlexible>
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="header"
          isCompact
          onPress={() => {
            hideToast();
            return action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage {...props} />,
};

export function ToastHost(): ReactNode {
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: CONTENT_MAX_WIDTHS.narrow,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.text,
    boxShadow: SHADOWS.floating,
  },
  // A message must never swallow a tap meant for the tile under it.
  passive: { pointerEvents: 'none' },
  danger: { backgroundColor: COLORS.danger },
});
