import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { AppText, Caption } from './AppText';
import { IsInSheetContext } from './BaseInput';
import { IconButton } from './Button';
import { confirmDiscard } from './confirmation';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';

const SHEET_MAX_WIDTH = 520;
const ANIMATION_CONFIG = { duration: 180 };

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Null makes the sheet wait for one of its own buttons. */
  onClose: (() => void) | null;
  /** An edited sheet asks before it closes, and cannot be swiped away. */
  isEdited?: boolean;
  headerAction?: ReactNode;
  /** Stays in view while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

// The library's own handle and background carry untranslated accessibility labels.
function SheetHandle(): ReactNode {
  return <View style={styles.handle} />;
}

function SheetBackground(): ReactNode {
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

/** A bottom sheet as tall as its content. It is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  isEdited,
  headerAction,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = insets.bottom + SPACING.lg;

  function requestClose(): void {
    if (isEdited) void confirmDiscard(t).then((isConfirmed) => isConfirmed && onClose?.());
    else onClose?.();
  }

  return (
    <Overlay label={title} onRequestClose={requestClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={requestClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <BottomSheet
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        topInset={insets.top + SPACING.xl}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose={onClose !== null && !isEdited}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        keyboardBlurBehavior="restore"
        onClose={requestClose}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        style={{ marginHorizontal: Math.max(0, (width - SHEET_MAX_WIDTH) / 2) }}
      >
        <IsInSheetContext value>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Column
              gap="md"
              style={[styles.content, { paddingBottom: footer === undefined ? bottomPadding : footerHeight }]}
            >
              <Row gap="xs">
                <Column isFlexible>
                  <AppText variant="heading" role="heading">
                    {title}
                  </AppText>
                  {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
                </Column>
                {headerAction}
                {onClose !== null && (
                  <IconButton
                    icon="close"
                    tone="neutral"
                    label={t('common.close')}
                    onPress={requestClose}
                    style={styles.close}
                  />
                )}
              </Row>
              {children}
            </Column>
          </BottomSheetScrollView>
          {footer !== undefined && (
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={[styles.content, styles.footer, { paddingBottom: bottomPadding }]}
            >
              {footer}
            </View>
          )}
        </IsInSheetContext>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.backdrop },
  background: {
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: COLORS.card,
  },
  handle: {
    width: 40,
    height: 4,
    marginVertical: 10,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.fieldBorder,
  },
  content: { paddingHorizontal: SPACING.lg },
  close: { marginRight: -SPACING.sm },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.fill,
    backgroundColor: COLORS.card,
  },
});
