import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useAccent } from '../../context/SectionContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsTablet } from '../../hooks/useIsTablet';
import { goBack } from '../../utils/navigation';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab has a large title and no back arrow. */
  isTab?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
  /** A search field and its buttons: under the title on a phone, beside it on a tablet. */
  search?: ReactNode;
  /** Shown at the bottom of the band. */
  hero?: ReactNode;
}

export function Header({
  title,
  subtitle,
  isTab,
  onBack = goBack,
  actions,
  search,
  hero,
}: HeaderProps): ReactNode {
  const { t } = useLocale();
  const { main } = useAccent();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const isSearchInline = useIsTablet() && Boolean(search);
  const padding = {
    paddingTop: insets.top + SPACING.sm,
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
  };
  return (
    <Column gap="sm" style={[styles.band, padding, { backgroundColor: main }]}>
      <Row style={styles.titleRow}>
        {!isTab && (
          <IconButton
            icon="arrow-back"
            variant="header"
            label={t('common.back')}
            onPress={onBack}
            style={styles.back}
          />
        )}
        <Column isFlexible={!isSearchInline} style={isSearchInline && styles.inlineTitle}>
          <AppText
            variant={isTab ? 'title' : 'heading'}
            color={COLORS.onColor}
            role="heading"
            numberOfLines={2}
            style={isCompact && (isTab ? styles.compactTabTitle : styles.compactTitle)}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color={COLORS.onColorSecondary} numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {isSearchInline && (
          <Row isFlexible>
            <Row isFlexible style={styles.inlineSearch}>
              {search}
            </Row>
          </Row>
        )}
        {actions}
      </Row>
      {!isSearchInline && Boolean(search) && <Row>{search}</Row>}
      {hero}
    </Column>
  );
}

const styles = StyleSheet.create({
  band: { paddingBottom: SPACING.md },
  compactTabTitle: { fontSize: 24, lineHeight: 28 },
  compactTitle: { fontSize: 18, lineHeight: 24 },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
  back: { marginLeft: -SPACING.md, marginRight: -SPACING.sm, backgroundColor: COLORS.transparent },
  inlineTitle: { maxWidth: '32%', marginRight: SPACING.xl },
  inlineSearch: { maxWidth: 570 },
});
