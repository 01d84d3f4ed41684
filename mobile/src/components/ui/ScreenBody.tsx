import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { COLORS, CONTENT_MAX_WIDTHS, CONTROL_HEIGHT, SPACING } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { Column } from './Layout';
import { useBottomInset } from './Screen';

/** The room that a focused field keeps above the keyboard, for its error and the footer's button. */
const KEYBOARD_CLEARANCE = CONTROL_HEIGHT + 2 * SPACING.xxl;

export interface ContentProps {
  width?: keyof typeof CONTENT_MAX_WIDTHS;
  children: ReactNode;
}

/** Centers its children and limits their width on a tablet. */
export function Centered({
  width = 'form',
  isFlexible,
  children,
}: ContentProps & { isFlexible?: boolean }): ReactNode {
  return (
    <Column isFlexible={isFlexible} style={[styles.centered, { maxWidth: CONTENT_MAX_WIDTHS[width] }]}>
      {children}
    </Column>
  );
}

/** The scrolling content of a screen. It keeps the focused field above the keyboard. */
export function ScrollBody({ width = 'form', children }: ContentProps): ReactNode {
  const paddingBottom = useBottomInset() + SPACING.lg;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <Column
        gap="md"
        style={[styles.centered, styles.body, { maxWidth: CONTENT_MAX_WIDTHS[width], paddingBottom }]}
      >
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

/**
 * Holds a screen's main action within thumb reach, and above the keyboard.
 * On a tablet in landscape, a `wide` footer is under the second column.
 */
export function Footer({ width = 'form', children }: ContentProps): ReactNode {
  const bottomInset = useBottomInset();
  const isHalfWidth = useIsWide() && width === 'wide';
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.footer, { paddingBottom: bottomInset }]}
    >
      <Centered width={width}>
        <Column gap="sm" style={[styles.footerContent, isHalfWidth && styles.halfWidth]}>
          {children}
        </Column>
      </Centered>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  centered: { width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  footer: { borderTopWidth: 1, borderTopColor: COLORS.border, backgroundColor: COLORS.page },
  footerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  halfWidth: { width: '50%', alignSelf: 'flex-end', paddingLeft: SPACING.md / 2 },
});
