import { joinParts, type ImportKind, type ImportPreview } from '@muselet/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useAction, type Action } from '../../hooks/useAction';
import { useRouteMutation, useRouteQuery, useShopQuery } from '../../hooks/useShopQuery';
import type { PickedFile } from '../../services/services';
import { isServerUnavailable } from '../../services/sync/syncScheduler';
import { describeError } from '../../utils/descriptions';
import { Button, EmptyState, FigureCard, Footer, Notice, ProgressBar, QueryContent, Row } from '../ui';
import { ColumnMapping, type ImportChoices } from './ColumnMapping';
import { RefusalList } from './RefusalList';
import { StockChangeNotice } from './StockChangeNotice';

const PROGRESS_POLL_INTERVAL_MS = 300;

export interface ImportFile extends PickedFile {
  /** Identifies one pick, so that a file corrected under the same name is previewed again. */
  id: string;
}

interface ImportReviewProps {
  kind: ImportKind;
  file: ImportFile;
  onPickFile: Action;
  onImported: (result: ImportPreview) => void;
}

function ImportProgress({ digest }: { digest: string }): ReactNode {
  const { t } = useLocale();
  const { data } = useRouteQuery(
    'getImportProgress',
    { digest },
    { refetchInterval: PROGRESS_POLL_INTERVAL_MS, gcTime: 0 },
  );
  return <ProgressBar label={t('imports.importing')} fraction={data?.fraction ?? 0} />;
}

function ImportCounts({ preview }: { preview: ImportPreview }): ReactNode {
  const { t, format } = useLocale();
  const { newCount, updatedCount, unchangedCount, refusals } = preview;
  return (
    <>
      <Row isWrapping>
        <FigureCard label={t('imports.new')} value={format.integer(newCount)} color={COLORS.success} />
        <FigureCard label={t('imports.updated')} value={format.integer(updatedCount)} />
        <FigureCard
          label={t('imports.refused')}
          value={format.integer(refusals.length)}
          color={refusals.length > 0 ? COLORS.danger : undefined}
        />
      </Row>
      <Notice
        tone="neutral"
        message={joinParts(
          [
            t('imports.nothingWritten'),
            unchangedCount > 0 && t('imports.unchanged', { count: unchangedCount }),
            preview.wasImportedBefore && t('imports.importedBefore'),
          ],
          ' ',
        )}
      />
    </>
  );
}

/** Shows what the file would do, lets the columns be corrected, and imports it. */
export function ImportReview({ kind, file, onPickFile, onImported }: ImportReviewProps): ReactNode {
  const { t } = useLocale();
  const sendMutation = useRouteMutation();
  const [choices, setChoices] = useState<ImportChoices>({});
  const request = { kind, base64: file.base64, ...choices };
  const query = useShopQuery(
    ['previewImport', file.id, choices],
    ({ api }) => api.request('previewImport', request),
    {
      placeholderData: keepPreviousData,
      gcTime: 0,
      meta: { isIndependentOfSync: true },
    },
  );
  const { runAction: runImport, isPending: isImporting } = useAction(async () =>
    onImported(await sendMutation('runImport', request)),
  );

  if (query.error !== null && !isServerUnavailable(query.error)) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('imports.unusableTitle')}
        message={describeError(query.error, t)}
      >
        <Button label={t('imports.chooseAnother')} onPress={onPickFile} />
      </EmptyState>
    );
  }
  return (
    <QueryContent query={query} skeleton="report">
      {(preview) => {
        const count = preview.newCount + preview.updatedCount;
        return (
          <>
            <RefusalList
              preview={preview}
              header={
                <>
                  <ImportCounts preview={preview} />
                  <StockChangeNotice preview={preview} onChange={setChoices} />
                  <ColumnMapping kind={kind} preview={preview} onChange={setChoices} />
                </>
              }
            />
            <Footer>
              {isImporting && <ImportProgress digest={preview.digest} />}
              <Button
                label={count === 0 ? t('imports.nothingToImport') : t('imports.importRows', { count })}
                isDisabled={count === 0}
                isBusy={isImporting || query.isFetching}
                onPress={runImport}
              />
            </Footer>
          </>
        );
      }}
    </QueryContent>
  );
}
