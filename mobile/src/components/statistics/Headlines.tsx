import {
  computeAverageSaleCents,
  getPreviousRange,
  joinParts,
  scaleRounded,
  sumDayFigures,
  type DayFigures,
  type PeriodFigures,
} from '@muselet/domain';
import type { ReactNode } from 'react';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useIsWide } from '../../hooks/useIsWide';
import { useRouteQuery } from '../../hooks/useShopQuery';
import { Caption, Column, FigureCard, Icon, Row, TwoColumns } from '../ui';
import { describeRange, type RangeChoice } from './RangePicker';

function Trend({ value, previousValue }: { value: number; previousValue: number }): ReactNode {
  const { format } = useLocale();
  if (previousValue <= 0) return <Caption>–</Caption>;
  const percent = scaleRounded(value - previousValue, 100, previousValue);
  const color = percent < 0 ? COLORS.danger : COLORS.success;
  return (
    <Row gap="xs">
      <Icon name={percent < 0 ? 'trending-down' : 'trending-up'} size={16} color={color} />
      <Caption color={color}>{format.signedPercent(percent)}</Caption>
    </Row>
  );
}

/** The four headline figures, each against the previous period. */
export function Headlines({ choice, days }: { choice: RangeChoice; days: readonly DayFigures[] }): ReactNode {
  const { t, format } = useLocale();
  const previousRange = getPreviousRange(choice.range, choice.unit);
  const previousDays = useRouteQuery('listDayFigures', previousRange, { meta: { isIndependentOfSync: true } })
    .data?.days;
  const isWide = useIsWide();
  const figures = sumDayFigures(days);
  const previousFigures = previousDays?.length ? sumDayFigures(previousDays) : null;
  const footnote = joinParts(
    [
      previousFigures && t('statistics.comparedWith', { range: describeRange(previousRange, format) }),
      figures.refundsCents !== 0 && t('statistics.averageHint'),
    ],
    '\n',
  );

  function renderFigure(
    label: string,
    getValue: (figures: PeriodFigures) => number,
    formatValue = format.money,
  ): ReactNode {
    return (
      <Row align="stretch" isFlexible>
        <FigureCard isLarge={isWide} label={label} value={formatValue(getValue(figures))}>
          {previousFigures && <Trend value={getValue(figures)} previousValue={getValue(previousFigures)} />}
        </FigureCard>
      </Row>
    );
  }

  return (
    <Column gap="sm">
      <TwoColumns
        first={
          <Row gap="md" align="stretch">
            {renderFigure(t('statistics.revenue'), ({ grossCents }) => grossCents)}
            {renderFigure(t('common.margin'), ({ marginCents }) => marginCents)}
          </Row>
        }
        second={
          <Row gap="md" align="stretch">
            {renderFigure(t('statistics.sales'), ({ salesCount }) => salesCount, format.integer)}
            {renderFigure(t('statistics.averageBasket'), computeAverageSaleCents)}
          </Row>
        }
      />
      {footnote !== '' && <Caption>{footnote}</Caption>}
    </Column>
  );
}
