import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, CONTENT_MAX_WIDTHS, CONTROL_HEIGHT, SPACING, type Section } from '../../constants/theme';
import { SectionContext } from '../../context/SectionContext';
import { Header, type HeaderProps } from './Header';
import { Column } from './Layout';

/** The room that a focused field keeps above the keyboard, for its error and the footer's button. */
const KEYBOARD_CLEARANCE = CONTROL_HEIGHT + 2 * SPACING.xxl;

/** What every screen shows under its header, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);
/** The safe-area inset that a screen must leave at its bottom. Above the tab bar it is zero. */
const BottomInsetContext = createContext(0);

export function useBottomInset(): number {
  return useContext(BottomInsetContext);
}

interface ScreenProps extends HeaderProps {
  section: Section;
  /** For a screen with a tab's header but no tab bar under it. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

export function Screen({ section, hasBottomInset, children, ...headerProps }: ScreenProps): ReactNode {
  const banner = useContext(ScreenBannerContext);
  const insets = useSafeAreaInsets();
  return (
    <SectionContext value={section}>
      <View style={styles.screen}>
        <Header {...headerProps} />
        {banner}
        <BottomInsetContext value={headerProps.isTab && !hasBottomInset ? 0 : insets.bottom}>
          <Column isFlexible style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
            {children}
          </Column>
        </BottomInsetContext>
      </View>
    </SectionContext>
  );
}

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

/** Holds a screen's main action within thumb reach, and above the keyboard. */
export function Footer({ width = 'form', children }: ContentProps): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.footer, { paddingBottom: bottomInset }]}
    >
      <Column
        gap="sm"
        style={[styles.centered, styles.footerContent, { maxWidth: CONTENT_MAX_WIDTHS[width] }]}
      >
        {children}
      </Column>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  centered: { width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  footer: { borderTopWidth: 1, borderTopColor: COLORS.fill, backgroundColor: COLORS.page },
  footerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
