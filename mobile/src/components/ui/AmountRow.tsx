import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, TEXT_STYLES } from '../../constants/theme';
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
    <Row accessible align={leading === undefined ? 'flex-start' : 'center'}>
      {leading}
      <AppText
        variant={isStrong ? 'bodyStrong' : 'body'}
        color={isStrong ? COLORS.text : COLORS.textMuted}
        isFlexible
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant={isStrong ? 'amountStrong' : 'amount'} color={valueColor} align="right">
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { lineHeight: TEXT_STYLES.amount.lineHeight } });
