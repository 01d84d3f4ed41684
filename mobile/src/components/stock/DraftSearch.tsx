import type { Item } from '@muselet/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useItem } from '../../hooks/useCatalogue';
import { findOnlyItemByBarcode } from '../../stores/catalogue';
import { describeError } from '../../utils/descriptions';
import { BarcodeMatchSheet } from '../scanner/BarcodeMatchSheet';
import { BarcodeSearchField } from '../scanner/BarcodeSearchField';
import { ScannerOverlay } from '../scanner/ScannerOverlay';
import { ListCard, showToast } from '../ui';

interface DraftSearchProps {
  query: string;
  onChange: (query: string) => void;
  /** Called for each item scanned by the camera or by a hardware scanner. */
  onScanItem: (item: Item) => unknown;
  /** True while a sheet asks about the last item. */
  isPaused: boolean;
  /** Renders the last scanned item under the camera. */
  renderScannedItem: (item: Item) => ReactNode;
}

/** The search field and scanner of a delivery or a count. */
export function DraftSearch({
  query,
  onChange,
  onScanItem,
  isPaused,
  renderScannedItem,
}: DraftSearchProps): ReactNode {
  const { t } = useLocale();
  const { haptics } = useServices();
  const { catalogue } = useShopRuntime();
  const [isScanning, setIsScanning] = useState(false);
  const [unmatchedBarcode, setUnmatchedBarcode] = useState<string | null>(null);
  const [scannedItemId, setScannedItemId] = useState('');
  const scannedItem = useItem(scannedItemId);

  function selectItem(item: Item): void {
    haptics.play('tap');
    setScannedItemId(item.id);
    Promise.resolve(onScanItem(item)).catch((error: unknown) =>
      showToast({ tone: 'danger', message: describeError(error, t) }),
    );
  }

  function handleBarcode(barcode: string): void {
    const item = findOnlyItemByBarcode(catalogue, barcode);
    if (item === null) setUnmatchedBarcode(barcode);
    else selectItem(item);
  }

  function createItem(): void {
    setIsScanning(false);
    setUnmatchedBarcode(null);
    router.navigate(`/items/new?barcode=${unmatchedBarcode}`);
  }

  return (
    <>
      <BarcodeSearchField
        query={query}
        onChange={onChange}
        onBarcode={handleBarcode}
        onOpenCamera={() => setIsScanning(true)}
      />
      {isScanning && (
        <ScannerOverlay
          onScan={handleBarcode}
          isPaused={isPaused || unmatchedBarcode !== null}
          onClose={() => setIsScanning(false)}
        >
          <ListCard>{scannedItem && renderScannedItem(scannedItem)}</ListCard>
        </ScannerOverlay>
      )}
      {unmatchedBarcode !== null && (
        <BarcodeMatchSheet
          barcode={unmatchedBarcode}
          onSelect={selectItem}
          onCreateItem={createItem}
          onClose={() => setUnmatchedBarcode(null)}
        />
      )}
    </>
  );
}
