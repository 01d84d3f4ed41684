import { type Campaign } from '@muselet/domain';
import type { ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { Badge } from '../ui';

const STATUS_TONES: Record<Campaign['status'], Tone> = {
  draft: 'neutral',
  sending: 'warning',
  sent: 'success',
  failed: 'danger',
};

export function CampaignStatusBadge({ status }: Pick<Campaign, 'status'>): ReactNode {
  const { t } = useLocale();
  return <Badge tone={STATUS_TONES[status]} label={t(`campaigns.statuses.${status}`)} />;
}
