import type { ImportPreview } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { Button, Notice } from '../ui';
import type { ImportChoices } from './ColumnMapping';

/** Says when the file replaces the stock of existing items, and offers to ignore its Stock column. */
export function StockChangeNotice({
  preview: { stockChangeCount, sheetName, columns },
  onChange,
}: {
  preview: ImportPreview;
  onChange: (choices: ImportChoices) => void;
}): ReactNode {
  const { t } = useLocale();
  const mapping = columns.map(({ field }) => (field === 'stockQty' ? null : field));
  return (
    stockChangeCount > 0 && (
      <Notice tone="warning" message={t('imports.stockChange', { count: stockChangeCount })}>
        <Button
          label={t('imports.ignoreStock')}
          variant="white"
          tone="warning"
          isCompact
          onPress={() => onChange({ sheetName, mapping })}
        />
      </Notice>
    )
  );
}
