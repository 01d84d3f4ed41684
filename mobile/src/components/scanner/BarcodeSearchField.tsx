import { findTrailingBarcode } from '@muselet/domain';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { IconButton, SearchField } from '../ui';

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

  function submitQuery(text: string): boolean {
    const barcode = findTrailingBarcode(text);
    if (barcode === null) Keyboard.dismiss();
    else onBarcode(barcode);
    return barcode !== null;
  }

  return (
    <>
      <SearchField
        placeholder={t('items.searchPlaceholder')}
        query={query}
        onChange={onChange}
        onSubmit={submitQuery}
      />
      <IconButton icon="barcode-outline" variant="white" label={t('scanner.title')} onPress={onOpenCamera} />
    </>
  );
}
