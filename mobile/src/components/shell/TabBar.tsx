import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, FONTS, SECTION_ACCENTS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import { AppText, Icon, MAX_FONT_SCALE, Touchable } from '../ui';

const TABS = {
  index: { section: 'register', icon: 'cart' },
  catalogue: { section: 'catalogue', icon: 'wine' },
  stock: { section: 'catalogue', icon: 'cube' },
  customers: { section: 'customers', icon: 'people' },
  'day-report': { section: 'reports', icon: 'receipt' },
  menu: { section: 'register', icon: 'menu' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLocale();
  const isTablet = useIsTablet();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof TABS;
        const { section, icon } = TABS[name];
        const isSelected = index === state.index;
        const color = isSelected ? SECTION_ACCENTS[section].main : COLORS.textSecondary;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isTablet && styles.wideTab]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText
              variant={isTablet ? 'label' : 'small'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={isTablet ? MAX_FONT_SCALE : 1}
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {t(`shell.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
  wideTab: { maxWidth: 180, flexDirection: 'row', gap: SPACING.sm },
  label: { letterSpacing: -0.2 },
  selectedLabel: { fontFamily: FONTS.semibold },
});
