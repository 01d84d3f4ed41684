import { normalizeBarcode } from '@muselet/domain';
import type { Clock } from '../../services/services';

/** A barcode counts again once it has been out of view for this long. */
const RESCAN_DELAY_MS = 1500;

/** Returns a function that is true for the first frame in which a barcode comes into view, and false after. */
export function createScanFilter(clock: Clock): (barcode: string) => boolean {
  const lastSeenMsByBarcode = new Map<string, number>();
  return (barcode) => {
    const key = normalizeBarcode(barcode);
    const nowMs = clock.now().getTime();
    const isNew = nowMs - (lastSeenMsByBarcode.get(key) ?? -Infinity) >= RESCAN_DELAY_MS;
    lastSeenMsByBarcode.set(key, nowMs);
    return isNew;
  };
}
