import { COLORS } from '@muselet/mobile/src/constants/theme';
import type { BarcodeScanner, ViewfinderProps } from '@muselet/mobile/src/services/services';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Shows no picture. `window.dispatchEvent(new CustomEvent('scan', { detail: barcode }))` is one camera frame. */
function BrowserViewfinder({ isTorchOn, onScan }: ViewfinderProps): ReactNode {
  useEffect(() => {
    const handleScan = (event: Event): void => onScan((event as CustomEvent<string>).detail);
    window.addEventListener('scan', handleScan);
    return () => window.removeEventListener('scan', handleScan);
  }, [onScan]);
  return (
    <View
      testID="viewfinder"
      style={[StyleSheet.absoluteFill, { backgroundColor: isTorchOn ? COLORS.textSecondary : COLORS.text }]}
    />
  );
}

/** The camera counts as denied, so barcodes are typed, until "Open Settings" grants it. */
export const browserScanner: BarcodeScanner = {
  checkPermission: () => Promise.resolve(sessionStorage.getItem('camera') === 'granted'),
  openSettings() {
    sessionStorage.setItem('camera', 'granted');
    // As on a phone, the app then returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
    return Promise.resolve();
  },
  Viewfinder: BrowserViewfinder,
};
