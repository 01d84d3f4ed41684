import { sumBy } from '../common/collections';
import { VAT_RATES, type VatRate } from '../money/vat';
import type { Sale, SaleLine } from './sale';

export interface VatRow {
  vatRate: VatRate;
  netCents: number;
  vatCents: number;
  grossCents: number;
}

export function getLineNetCents(line: Pick<SaleLine, 'lineTotalCents' | 'vatCents'>): number {
  return line.lineTotalCents - line.vatCents;
}

export function sumSaleLines(
  lines: readonly SaleLine[],
): Pick<Sale, 'grossCents' | 'vatCents' | 'marginCents'> {
  return {
    grossCents: sumBy(lines, (line) => line.lineTotalCents),
    vatCents: sumBy(lines, (line) => line.vatCents),
    marginCents: sumBy(lines, (line) => getLineNetCents(line) - line.qty * line.costCents),
  };
}

/** Returns one row for each rate in `lines`, highest rate first. */
export function groupVatByRate(
  lines: readonly Pick<SaleLine, 'vatRate' | 'lineTotalCents' | 'vatCents'>[],
): VatRow[] {
  return VAT_RATES.flatMap((vatRate) => {
    const rateLines = lines.filter((line) => line.vatRate === vatRate);
    if (rateLines.length === 0) return [];
    const netCents = sumBy(rateLines, getLineNetCents);
    const vatCents = sumBy(rateLines, (line) => line.vatCents);
    return { vatRate, netCents, vatCents, grossCents: netCents + vatCents };
  });
}

export function sumEligibleNetCents(lines: readonly SaleLine[]): number {
  return sumBy(lines, (line) => (line.isLoyaltyEligible ? getLineNetCents(line) : 0));
}
