import { type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { ScanButton } from '../scanner/ScanButton';
import { SearchField } from '../ui';

/** The search field of an item list, with a button that fills it from the camera. */
export function ItemSearch({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <SearchField placeholder={t('items.searchPlaceholder')} query={query} onChange={onChange} />
      <ScanButton onScan={onChange} />
    </>
  );
}
