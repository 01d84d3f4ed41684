import {
  CUSTOMER_IMPORT_FIELDS,
  ITEM_IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  type ImportPreview,
  type ImportRequest,
} from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { Badge, ChipChoice, ListCard, ListRow, OptionSheet } from '../ui';

export type ImportChoices = Pick<ImportRequest, 'sheetName' | 'mapping'>;

interface ColumnMappingProps {
  kind: ImportKind;
  preview: ImportPreview;
  onChange: (choices: ImportChoices) => void;
}

/** The sheet and the field of each column. A tap corrects either. */
export function ColumnMapping({ kind, preview, onChange }: ColumnMappingProps): ReactNode {
  const { t } = useLocale();
  const { sheetName, sheetNames, columns } = preview;
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const fields = kind === 'items' ? ITEM_IMPORT_FIELDS : CUSTOMER_IMPORT_FIELDS;
  const getColumnName = (index: number): string =>
    columns[index]?.header || t('imports.column', { number: index + 1 });

  /** The field leaves any other column that had it. */
  function assignField(field: ImportField | null): void {
    const mapping = columns.map((column) => (column.field === field ? null : column.field));
    onChange({
      sheetName,
      mapping: mapping.map((current, index) => (index === editedIndex ? field : current)),
    });
  }

  return (
    <>
      {sheetNames.length > 1 && (
        <ChipChoice
          label={t('imports.sheet')}
          options={sheetNames.map((value) => ({ value, label: value }))}
          value={sheetName}
          onChange={(name) => onChange({ sheetName: name })}
        />
      )}
      <ListCard title={t('imports.columns')}>
        {columns.map(
          ({ example, header, field }, index) =>
            (header !== '' || example !== '') && (
              <ListRow
                key={index}
                title={getColumnName(index)}
                subtitle={example}
                trailing={
                  field === null ? (
                    <Badge label={t('imports.ignored')} />
                  ) : (
                    <Badge tone="accent" label={t(`imports.fields.${field}`)} />
                  )
                }
                hasChevron
                onPress={() => setEditedIndex(index)}
              />
            ),
        )}
      </ListCard>
      {editedIndex !== null && (
        <OptionSheet
          label={getColumnName(editedIndex)}
          options={[
            { value: null, label: t('imports.ignoreColumn') },
            ...fields.map((value) => ({ value, label: t(`imports.fields.${value}`) })),
          ]}
          value={columns[editedIndex]?.field ?? null}
          onChange={assignField}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
