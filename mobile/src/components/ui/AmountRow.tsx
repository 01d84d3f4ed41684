import type { ReactNode } from 'react';
import { COLORS } from '../../constants/theme';
import { AppText } from './AppText';
import { Row } from './Layout';

interface AmountRowProps {
  label: string;
  value: string;
  isStrong?: boolean;
  valueColor?: string;
  leading?: ReactNode;
}

/** A label with its figure at the end of the line. */
export function AmountRow({ label, value, isStrong, valueColor, leading }: AmountRowProps): ReactNode {
  return (
    <Row accessible>
      {leading}
      <AppText
        variant={isStrong ? 'bodyStrong' : 'body'}
        color={isStrong ? COLORS.text : COLORS.textMuted}
        isFlexible
      >
        {label}
      </AppText>
      <AppText variant={isStrong ? 'amountStrong' : 'amount'} color={valueColor}>
        {value}
      </AppText>
    </Row>
  );
}
