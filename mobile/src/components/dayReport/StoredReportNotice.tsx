import type { DayReport } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useIsOffline, useShop } from '../../context/ShopContext';
import type { Action } from '../../hooks/useAction';
import { Button, Notice } from '../ui';

/** Dates a report that the server could not refresh. Offline, the banner already gives the cause. */
export function StoredReportNotice({ report, onRetry }: { report: DayReport; onRetry: Action }): ReactNode {
  const { t, format } = useLocale();
  const message = t('dayReport.offlineNotice', {
    time: format.dateAtTime(report.generatedAt, useShop().timeZone),
  });
  if (useIsOffline()) return <Notice message={message} />;
  return (
    <Notice tone="warning" title={t('dayReport.notRefreshed')} message={message}>
      <Button label={t('common.retry')} variant="white" tone="warning" isCompact onPress={onRetry} />
    </Notice>
  );
}
