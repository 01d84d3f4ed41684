import canonicalize from 'canonicalize';
import type { LedgerSale, PushedSale } from '../sale/sale';

/** Returns the lower-case hexadecimal SHA-256 of the UTF-8 bytes of `text`. */
export type Sha256 = (text: string) => string;

/** The version of the hashed content of sales, Z reports and period closings. */
export const LEDGER_FORMAT_VERSION = 1;
/** Stands for the previous hash of a shop's first sale, and the previous checksum of its first Z. */
export const INITIAL_HASH = '0'.repeat(64);

/** Serializes `value` as RFC 8785 canonical JSON. */
export function toCanonicalJson(value: object): string {
  return canonicalize(value) as string;
}

/**
 * Returns the hashed fields that come from the register. They are listed one by one, so that a field added to a
 * schema cannot change the hash of a stored sale.
 */
export function getSaleContent(sale: PushedSale): object {
  return {
    id: sale.id,
    number: sale.number,
    createdAt: sale.createdAt,
    memberId: sale.memberId,
    customerId: sale.customerId,
    originalSaleId: sale.originalSaleId,
    refundReason: sale.refundReason,
    grossCents: sale.grossCents,
    vatCents: sale.vatCents,
    marginCents: sale.marginCents,
    pointsEarned: sale.pointsEarned,
    pointsRedeemed: sale.pointsRedeemed,
    lines: sale.lines.map((line) => ({
      id: line.id,
      originalLineId: line.originalLineId,
      itemId: line.itemId,
      name: line.name,
      vintage: line.vintage,
      category: line.category,
      qty: line.qty,
      listPriceCents: line.listPriceCents,
      unitPriceCents: line.unitPriceCents,
      discountPct: line.discountPct,
      vatRate: line.vatRate,
      vatCents: line.vatCents,
      costCents: line.costCents,
      lineTotalCents: line.lineTotalCents,
      isLoyaltyEligible: line.isLoyaltyEligible,
    })),
    payments: sale.payments.map(({ method, amountCents, tenderedCents, externalRef }) => ({
      method,
      amountCents,
      tenderedCents,
      externalRef,
    })),
    stockMoves: sale.stockMoves.map(({ id, itemId, delta, reason, adjustmentReason }) => ({
      id,
      itemId,
      delta,
      reason,
      adjustmentReason,
    })),
  };
}

export function computeSaleHash(
  previousHash: string,
  sale: Omit<LedgerSale, 'hash'>,
  sha256: Sha256,
): string {
  const content = {
    formatVersion: sale.formatVersion,
    shopId: sale.shopId,
    deviceId: sale.deviceId,
    ledgerSequence: sale.ledgerSequence,
    businessDay: sale.businessDay,
    receivedAt: sale.receivedAt,
    pushedByMemberId: sale.pushedByMemberId,
    anomalies: sale.anomalies,
    ...getSaleContent(sale),
  };
  return sha256(previousHash + toCanonicalJson(content));
}
