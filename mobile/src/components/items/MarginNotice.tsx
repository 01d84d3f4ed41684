import type { UnitMargin } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { describeMargin } from '../../utils/descriptions';
import { Notice } from '../ui';

export function MarginNotice({ margin }: { margin: UnitMargin }): ReactNode {
  const isLoss = margin.cents < 0;
  return (
    <Notice
      tone={isLoss ? 'danger' : 'success'}
      icon={isLoss ? 'trending-down' : 'trending-up'}
      title={describeMargin(margin, useLocale())}
    />
  );
}
