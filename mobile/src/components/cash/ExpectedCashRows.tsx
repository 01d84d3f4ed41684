import { type DayReport } from '@muselet/domain';
import { type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { AmountRow, Column } from '../ui';
import { buildExpectedCashRows } from '../zReports/reportSections';

export function ExpectedCashRows({ report }: { report: DayReport }): ReactNode {
  const locale = useLocale();
  return (
    <Column gap="xs">
      {buildExpectedCashRows(report, locale).map(({ label, value = '', emphasis }) => (
        <AmountRow key={label} label={label} value={value} isStrong={emphasis !== undefined} />
      ))}
    </Column>
  );
}
