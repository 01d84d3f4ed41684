import { type ImportPreview } from '@muselet/domain';
import { type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { goBack } from '../../utils/navigation';
import { Button, EmptyState, Footer, Notice } from '../ui';
import { RefusalList } from './RefusalList';

export function ImportResult({ preview }: { preview: ImportPreview }): ReactNode {
  const { t, format } = useLocale();
  const counts = {
    added: format.integer(preview.newCount),
    updated: format.integer(preview.updatedCount),
    refused: format.integer(preview.refusals.length),
  };
  const texts = { title: t('imports.doneTitle'), message: t('imports.doneMessage', counts) };
  const doneButton = <Button label={t('common.done')} onPress={goBack} />;

  if (preview.refusals.length === 0)
    return (
      <EmptyState icon="checkmark-circle" tone="success" {...texts}>
        {doneButton}
      </EmptyState>
    );
  return (
    <>
      <RefusalList
        preview={preview}
        header={
          <>
            <Notice tone="success" {...texts} />
            <Notice tone="neutral" message={t('imports.correctRefused')} />
          </>
        }
      />
      <Footer>{doneButton}</Footer>
    </>
  );
}
