import { isBarcode } from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { AppText, Button, Caption, Centered, Column, IconButton, Overlay, Row } from '../ui';
import { BarcodeEntry } from './BarcodeEntry';
import { createScanFilter } from './scanFilter';
import { useCameraAccess } from './useCameraAccess';

interface ScannerOverlayProps {
  onScan: (barcode: string) => void;
  onClose: () => void;
  /** Ignores the camera while a sheet above asks about the last scan. */
  isPaused?: boolean;
  /** What the scans have done so far. */
  children?: ReactNode;
}

/** A full-screen camera that stays open for several scans, with typing as its fallback. */
export function ScannerOverlay({
  onScan,
  onClose,
  isPaused = false,
  children,
}: ScannerOverlayProps): ReactNode {
  const { t } = useLocale();
  const { scanner, clock } = useServices();
  const insets = useSafeAreaInsets();
  const { access, markUnavailable } = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [prefersTyping, setPrefersTyping] = useState(false);
  const [isNewInView] = useState(() => createScanFilter(clock));
  const isCameraShown = access === 'granted' && !prefersTyping;

  function handleFrame(barcode: string): void {
    // The filter also runs while paused, so a bottle that stayed in view is not scanned again afterwards.
    if (isBarcode(barcode) && isNewInView(barcode) && !isPaused) onScan(barcode);
  }

  return (
    <Overlay label={t('scanner.title')} onRequestClose={onClose}>
      <View
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <Row style={styles.header}>
          <AppText variant="heading" color={COLORS.onColor} role="heading" isFlexible>
            {t('scanner.title')}
          </AppText>
          {isCameraShown && (
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              variant={isTorchOn ? 'white' : 'header'}
              label={isTorchOn ? t('scanner.torchOff') : t('scanner.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
          {access === 'granted' && (
            <IconButton
              icon={prefersTyping ? 'camera-outline' : 'keypad-outline'}
              variant="header"
              label={prefersTyping ? t('scanner.useCamera') : t('scanner.typeBarcode')}
              onPress={() => setPrefersTyping(!prefersTyping)}
            />
          )}
          <IconButton icon="close" variant="header" label={t('common.close')} onPress={onClose} />
        </Row>
        {isCameraShown ? (
          <Column isFlexible align="center" justify="center">
            <scanner.Viewfinder isTorchOn={isTorchOn} onScan={handleFrame} onUnavailable={markUnavailable} />
            <View style={styles.target} />
          </Column>
        ) : (
          <Column isFlexible>
            {access !== 'checking' && <BarcodeEntry access={access} onSubmit={onScan} />}
          </Column>
        )}
        <Centered>
          <Column gap="md" style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }]}>
            {isCameraShown && <Caption align="center">{t('scanner.hint')}</Caption>}
            {children}
            <Button label={t('common.done')} onPress={onClose} />
          </Column>
        </Centered>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.dark },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  target: {
    width: 270,
    height: 160,
    maxHeight: '80%',
    borderRadius: RADIUS.lg,
    borderWidth: 3,
    borderColor: COLORS.onColor,
    pointerEvents: 'none',
  },
  panel: {
    padding: SPACING.lg,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: COLORS.card,
  },
});
