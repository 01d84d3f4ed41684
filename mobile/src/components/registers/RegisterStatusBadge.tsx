import { countUnsyncedRecords, type RegisterStatus } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { Badge } from '../ui';

export function RegisterStatusBadge({ status }: { status: RegisterStatus }): ReactNode {
  const { t } = useLocale();
  const count = countUnsyncedRecords(status);
  if (status.retiredAt !== null) return <Badge label={t('registers.retired')} />;
  if (count > 0) return <Badge tone="warning" label={t('sync.waitingCount', { count })} />;
  return status.isSilent ? (
    <Badge tone="warning" label={t('common.offline')} />
  ) : (
    <Badge tone="success" label={t('registers.inSync')} />
  );
}
