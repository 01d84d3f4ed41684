import { findTrailingBarcode } from '@muselet/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { IconButton, SearchField, useHasOverlay } from '../ui';

interface BarcodeSearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  onBarcode: (barcode: string) => void;
  onOpenCamera: () => void;
}

/** An item search that also takes a hardware scanner's digits and Enter, and is then ready for the next scan. */
export function BarcodeSearchField({
  query,
  onChange,
  onBarcode,
  onOpenCamera,
}: BarcodeSearchFieldProps): ReactNode {
  const { t } = useLocale();
  const inputRef = useRef<TextInput>(null);
  const hasScannedRef = useRef(false);
  const hasOverlay = useHasOverlay();
  const isInFront = useIsFocused() && !hasOverlay;

  // A scanner types only into a focused field, and Payment, a sheet or another screen takes the focus away.
  useEffect(() => {
    if (!isInFront) return;
    if (hasScannedRef.current) inputRef.current?.focus();
    hasScannedRef.current = false;
  }, [isInFront]);

  function submitQuery(text: string): boolean {
    const barcode = findTrailingBarcode(text);
    hasScannedRef.current = barcode !== null;
    if (barcode === null) Keyboard.dismiss();
    else onBarcode(barcode);
    return barcode !== null;
  }

  return (
    <>
      <SearchField
        ref={inputRef}
        placeholder={t('items.searchPlaceholder')}
        query={query}
        onChange={onChange}
        onSubmit={submitQuery}
      />
      <IconButton icon="barcode-outline" variant="white" label={t('scanner.title')} onPress={onOpenCamera} />
    </>
  );
}
