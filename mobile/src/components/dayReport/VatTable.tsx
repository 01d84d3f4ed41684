import type { VatRow } from '@muselet/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AmountRow, AppText, Caption, Card, Row } from '../ui';

/** The largest scale at which three five-figure amounts fit side by side on a phone. */
const MAX_TABLE_FONT_SCALE = 1.1;

function TableRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactNode {
  return (
    <Row gap="xs" accessible>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant="amountSmall"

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

/** One rate on two lines, for a window with no room for the table. */
function StackedRow({ vatRate, netCents, vatCents, grossCents }: VatRow): ReactNode {
  const { t, format } = useLocale();
  return (
    <View>
      <AmountRow
        label={t('common.vatAt', { rate: format.percent(vatRate) })}
        value={format.money(vatCents)}
      />
      <Caption>
        {t('dayReport.netAndGross', { net: format.money(netCents), gross: format.money(grossCents) })}
      </Caption>
    </View>
  );
}

export function VatTable({ rows }: { rows: readonly VatRow[] }): ReactNode {
  const { t, format } = useLocale();
  const isCompact = useIsCompact();
  const { fontScale } = useWindowDimensions();
  if (rows.length === 0) return null;
  if (isCompact || fontScale > MAX_TABLE_FONT_SCALE)
    return (
      <Card>
        {rows.map((row) => (
          <StackedRow key={row.vatRate} {...row} />
        ))}
      </Card>
    );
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
