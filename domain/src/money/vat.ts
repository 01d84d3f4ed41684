import { z } from 'zod';
import { removePercent } from './rounding';

export const VAT_RATES = [20, 10, 5.5, 2.1] as const;
export const vatRateSchema = z.literal(VAT_RATES);
export type VatRate = z.infer<typeof vatRateSchema>;

/** Returns the VAT included in `totalCents`: the net is rounded, and VAT is the remainder. */
export function computeVatCents(totalCents: number, vatRate: VatRate): number {
  return totalCents - removePercent(totalCents, vatRate);
}
