import { EXPORT_LABELS, importKindSchema, type ImportKind, type ImportPreview } from '@muselet/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import type { Action } from '../../hooks/useAction';
import { useDownload } from '../../hooks/useDownload';
import { Button, EmptyState, IconButton, Screen } from '../ui';
import { ImportResult } from './ImportResult';
import { ImportReview, type ImportFile } from './ImportReview';

function ImportIntro({ kind, onPickFile }: { kind: ImportKind; onPickFile: Action }): ReactNode {
  const { t, language } = useLocale();
  const { shareFile } = useDownload();
  const exportList = (): Promise<void> =>
    shareFile(
      'exportList',
      { kind, language },
      { nameParts: [EXPORT_LABELS[language][kind]], fileType: 'xlsx' },
    );
  return (
    <EmptyState
      icon="document-attach-outline"
      title={t('imports.introTitle')}
      message={`${t(`imports.intros.${kind}`)}\n\n${t('imports.limits')}`}
    >
      <Button label={t('imports.chooseFile')} icon="folder-open-outline" onPress={onPickFile} />
      <Button
        label={t(`imports.exportLabels.${kind}`)}
        icon="share-outline"
        variant="plain"
        onPress={exportList}
      />
    </EmptyState>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useLocale();
  const { pickSpreadsheet, createId } = useServices();
  const kind = importKindSchema.catch('items').parse(useLocalSearchParams().kind);
  const [file, setFile] = useState<ImportFile | null>(null);
  const [result, setResult] = useState<ImportPreview | null>(null);

  async function pickFile(): Promise<void> {
    const pickedFile = await pickSpreadsheet();
    if (pickedFile !== null) setFile({ ...pickedFile, id: createId() });
  }

  function renderStep(): ReactNode {
    if (result !== null) return <ImportResult preview={result} />;
    if (file === null) return <ImportIntro kind={kind} onPickFile={pickFile} />;
    return (
      <ImportReview key={file.id} kind={kind} file={file} onPickFile={pickFile} onImported={setResult} />
    );
  }

  return (
    <Screen
      section={kind === 'items' ? 'catalogue' : 'customers'}
      title={t(`imports.titles.${kind}`)}
      subtitle={file?.name}
      actions={
        file !== null &&
        result === null && (
          <IconButton
            icon="folder-open-outline"
            variant="header"
            label={t('imports.chooseAnother')}
            onPress={pickFile}
          />
        )
      }
    >
      {renderStep()}
    </Screen>
  );
}
