import { VAT_RATES, type VatRate } from '@muselet/domain';
import type { Option } from '../components/ui/Chip';
import { useLocale } from '../context/LocaleContext';

export function useVatRateOptions(): Option<VatRate>[] {
  const { format } = useLocale();
  return VAT_RATES.map((value) => ({ value, label: format.percent(value) }));
}
