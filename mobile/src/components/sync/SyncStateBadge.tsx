import type { ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import type { SyncState } from '../../services/sync/outbox';
import { Badge } from '../ui';

const SYNC_STATE_TONES: Record<SyncState, Tone> = { local: 'warning', synced: 'success', error: 'danger' };

export function SyncStateBadge({ syncState }: { syncState: SyncState }): ReactNode {
  const { t } = useLocale();
  return <Badge tone={SYNC_STATE_TONES[syncState]} label={t(`sync.states.${syncState}`)} />;
}
