import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { IconButton } from '../ui';
import { ScannerOverlay } from './ScannerOverlay';

/** Opens the scanner for one barcode. */
export function ScanButton({
  onScan,
  variant = 'white',
}: {
  onScan: (barcode: string) => void;
  variant?: 'white' | 'tinted' | 'plain';
}): ReactNode {
  const { t } = useLocale();
  const { haptics } = useServices();
  const [isScanning, setIsScanning] = useState(false);

  function finishScan(barcode: string): void {
    haptics.play('tap');
    setIsScanning(false);
    onScan(barcode);
  }

  return (
    <>
      <IconButton
        icon="barcode-outline"
        variant={variant}
        label={t('scanner.title')}
        onPress={() => setIsScanning(true)}
      />
      {isScanning && <ScannerOverlay onScan={finishScan} onClose={() => setIsScanning(false)} />}
    </>
  );
}
