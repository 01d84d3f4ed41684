import type { Item } from '../catalogue/item';
import { scaleRounded } from '../money/rounding';
import { computeVatCents } from '../money/vat';

export interface UnitMargin {
  cents: number;
  /** The margin as a whole percentage of the net amount, or null if that is not positive. */
  percent: number | null;
}

export function computeMarginPercent(marginCents: number, netCents: number): number | null {
  return netCents > 0 ? scaleRounded(marginCents, 100, netCents) : null;
}

export function computeUnitMargin(
  priceCents: number,
  { costCents, vatRate }: Pick<Item, 'costCents' | 'vatRate'>,
): UnitMargin {
  const netCents = priceCents - computeVatCents(priceCents, vatRate);
  const cents = netCents - costCents;
  return { cents, percent: computeMarginPercent(cents, netCents) };
}
