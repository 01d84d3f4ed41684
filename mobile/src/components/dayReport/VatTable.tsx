import type { VatRow } from '@muselet/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { AppText, Card, Row } from '../ui';

/** The largest scale at which three five-figure amounts fit side by side on a phone. */
const MAX_CELL_FONT_SCALE = 1.1;

function TableRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactNode {
  return (
    <Row gap="xs" accessible>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant="amountSmall"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          color={isHeader ? COLORS.textSecondary : COLORS.text}
          align={index === 0 ? 'left' : 'right'}
          style={index === 0 ? styles.rateCell : styles.amountCell}
        >
          {cell}
        </AppText>
      ))}
    </Row>
  );
}

export function VatTable({ rows }: { rows: readonly VatRow[] }): ReactNode {
  const { t, format } = useLocale();
  if (rows.length === 0) return null;
  return (
    <Card>
      <TableRow isHeader cells={[t('dayReport.rate'), t('common.net'), t('common.vat'), t('common.gross')]} />
      {rows.map(({ vatRate, netCents, vatCents, grossCents }) => (
        <TableRow
          key={vatRate}
          cells={[format.percent(vatRate), ...[netCents, vatCents, grossCents].map(format.money)]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ rateCell: { flex: 1 }, amountCell: { flex: 2 } });
