import { createHash } from 'node:crypto';
import {
  buildRefund,
  buildZReport,
  getBusinessDay,
  INITIAL_HASH,
  reserveNumberBlock,
  summarizeSales,
  type CartLine,
  type OpenDay,
  type Payment,
  type PaymentMethod,
  type RefundRequest,
  type Register,
  type SaleDraft,
  type SummarizedSale,
  type ZClosing,
  type ZReport,
} from '../src';
import {
  buildCartLine,
  buildItem,
  buildNumberedSale,
  buildSaleDraft,
  createTestId,
  TEST_SHOP,
  TEST_TIMESTAMP,
} from '../src/testing';

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function buildPricedLine(basePriceCents: number, overrides: Partial<CartLine> = {}): CartLine {
  return buildCartLine(buildItem({ basePriceCents }), overrides);
}

/** Builds a one-line sale, paid in exact cash. */
export function buildCashSale(basePriceCents: number, overrides: Partial<CartLine> = {}): SaleDraft {
  return buildSaleDraft({ lines: [buildPricedLine(basePriceCents, overrides)] });
}

export function buildTender(method: PaymentMethod, amountCents: number): Payment {
  return { method, amountCents, tenderedCents: null, externalRef: null };
}

/** Refunds `quantities[index]` units of each line of `original`, after the earlier `refunds`. */
export function refundUnits(
  original: SaleDraft,
  quantities: readonly number[],
  { refunds = [], ...overrides }: Partial<RefundRequest> & { refunds?: readonly SaleDraft[] } = {},
): SaleDraft {
  const qtyByLineId = Object.fromEntries(original.lines.map(({ id }, index) => [id, quantities[index] ?? 0]));
  return buildRefund(
    { original, refunds },
    { qtyByLineId, reason: 'returned', shouldRestock: true, method: null, ...overrides },
    createTestId,
  );
}

export function buildDatedSale(draft: SaleDraft, overrides: Partial<SummarizedSale> = {}): SummarizedSale {
  const sale = buildNumberedSale(draft, overrides);
  return { businessDay: getBusinessDay(sale.createdAt, TEST_SHOP.timeZone), anomalies: [], ...sale };
}

/** Builds a register that holds numbers 1 to 500 and was last seen at `TEST_TIMESTAMP`. */
export function buildRegister(overrides: Partial<Register> = {}): Register {
  const request = { deviceId: createTestId(), deviceName: 'Counter', shouldReactivate: false };
  return { ...reserveNumberBlock(undefined, 0, { ...request, now: TEST_TIMESTAMP }).register, ...overrides };
}

export function buildOpenDay(sales: readonly SummarizedSale[], previousZ: ZReport | null = null): OpenDay {
  return {
    shop: { ...TEST_SHOP, zCounter: previousZ?.number ?? 0 },
    revision: 0,
    previousZ,
    lastLedgerSequence: (previousZ?.lastLedgerSequence ?? 0) + sales.length,
    lastSaleHash: INITIAL_HASH,
    summary: summarizeSales(sales),
    cashMoves: [],
    registers: [],
    voidedRanges: [],
    rejectedSales: [],
  };
}

export function closeOpenDay(day: OpenDay, overrides: Partial<ZClosing> = {}): ZReport {
  const closing = { id: createTestId(), closedAt: TEST_TIMESTAMP, closedByMemberId: createTestId() };
  return buildZReport(day, { ...closing, countedCashCents: null, ...overrides }, [], hashText);
}
