import { sumBy, type VatRow } from '@muselet/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { AmountRow } from '../ui';

/** The net total, then the VAT of each rate. */
export function VatSummaryRows({ vatRows }: { vatRows: readonly VatRow[] }): ReactNode {
  const { t, format } = useLocale();
  return (
    <View>
      <AmountRow label={t('common.net')} value={format.money(sumBy(vatRows, (row) => row.netCents))} />
      {vatRows.map(({ vatRate, vatCents }) => (
        <AmountRow
          key={vatRate}
          label={t('common.vatAt', { rate: format.percent(vatRate) })}
          value={format.money(vatCents)}
        />
      ))}
    </View>
  );
}
