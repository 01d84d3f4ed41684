import type { UnitMargin } from '@muselet/domain';
import type { ReactNode } from 'react';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { AppText, Caption } from '../ui';

/** A margin in a table's cell. */
export function MarginFigure({ cents, percent }: UnitMargin): ReactNode {
  const { format } = useLocale();
  return (
    <>
      <AppText variant="amount" color={cents < 0 ? COLORS.danger : COLORS.success}>
        {format.money(cents)}
      </AppText>
      {percent !== null && <Caption variant="small">{format.percent(percent)}</Caption>}
    </>
  );
}
