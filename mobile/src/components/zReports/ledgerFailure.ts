import type { LedgerFailure } from '@muselet/domain';
import type { Locale } from '../../context/LocaleContext';

export function describeLedgerFailure(failure: LedgerFailure, { t }: Locale): string {
  switch (failure.code) {
    case 'sale_missing':
      return failure.previousSaleNumber === null
        ? t('zReports.failures.first_sale_missing')
        : t('zReports.failures.sale_missing', { number: failure.previousSaleNumber });
    case 'sale_altered':
      return t('zReports.failures.sale_altered', { number: failure.saleNumber });
    case 'z_missing':
    case 'z_altered':
    case 'z_totals_mismatch':
      return t(`zReports.failures.${failure.code}`, { number: failure.zNumber });
    case 'period_closing_altered':
      return t('zReports.failures.period_closing_altered', { period: failure.period });
    case 'counters_mismatch':
      return t('zReports.failures.counters_mismatch');
  }
}
