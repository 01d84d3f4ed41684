import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { SectionContext } from '../../context/SectionContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { useConfirmationStore } from './confirmation';
import { Column } from './Layout';

export function ConfirmationHost(): ReactNode {
  const { t } = useLocale();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (confirmation === null) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive,
    section = 'register',
    resolveAnswer,
  } = confirmation;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => resolveAnswer(false)}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centered}>
        <SectionContext value={section}>
          <Column gap="sm" role="alertdialog" aria-label={title} style={styles.dialog}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <AppText color={COLORS.textMuted} style={styles.message}>
              {message}
            </AppText>
            <Button
              label={confirmLabel}
              tone={isDestructive ? 'danger' : 'accent'}
              onPress={() => resolveAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="tinted"
              tone="neutral"
              onPress={() => resolveAnswer(false)}
            />
          </Column>
        </SectionContext>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.backdrop },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    padding: SPACING.xl,
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.card,
    boxShadow: SHADOWS.floating,
  },
  message: { marginBottom: SPACING.sm },
});
