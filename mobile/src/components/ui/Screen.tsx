import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, type Section } from '../../constants/theme';
import { SectionContext } from '../../context/SectionContext';
import { Header, type HeaderProps } from './Header';
import { Column } from './Layout';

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

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
});
