import { joinParts, type ImportPreview, type Refusal } from '@muselet/domain';
import { type ReactElement, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { CardList, insertGroupTitles, ListRow } from '../ui';

function RefusalRow({ refusal, preview }: { refusal: Refusal; preview: ImportPreview }): ReactNode {
  const { t } = useLocale();
  const { row, columnIndex, field, value, code } = refusal;
  const column = preview.columns[columnIndex ?? -1]?.header || t(`imports.fields.${field}`);
  return (
    <ListRow
      icon="close-circle-outline"
      tone="danger"
      maxSubtitleLines={8}
      title={joinParts([t('imports.row', { row }), column])}
      subtitle={joinParts([value && t('imports.quoted', { value }), t(`imports.refusals.${code}`)], '\n')}
    />
  );
}

/** The rows that the import refuses, under `header`. */
export function RefusalList({
  preview,
  header,
}: {
  preview: ImportPreview;
  header: ReactElement;
}): ReactNode {
  const title = useLocale().t('imports.refusedRows');
  return (
    <CardList
      header={header}
      rows={insertGroupTitles(preview.refusals, () => title)}
      getKey={(refusal) => String(refusal.row)}
      renderRow={(refusal) => <RefusalRow refusal={refusal} preview={preview} />}
    />
  );
}
