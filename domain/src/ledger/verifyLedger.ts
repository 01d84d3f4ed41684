import { computeCashDrawer, computeCashVariance } from '../cash/cashDrawer';
import { MAX_SERIAL_NUMBER } from '../limits';
import type { LedgerSale } from '../sale/sale';
import { validateSale } from '../sale/validateSale';
import {
  advancePeriod,
  PERIOD_KINDS,
  type OpenPeriod,
  type PeriodClosing,
  type PeriodKind,
} from '../zReport/periodClosing';
import { EMPTY_SALES_SUMMARY, summarizeSales, type SalesSummary } from '../zReport/salesSummary';
import { computeZChecksum, type ZReport } from '../zReport/zReport';
import { computeSaleHash, INITIAL_HASH, toCanonicalJson, type Sha256 } from './hashing';
import type { ClosedDay, LedgerFailure, LedgerReader, Verification } from './verification';

/** The position reached in the chain. Each check advances it in place. */
interface Cursor {
  reader: LedgerReader;
  sha256: Sha256;
  ledgerSequence: number;
  saleHash: string;
  saleNumber: number | null;
  previousZ: ZReport | null;
  /** The summary of the sales checked since `previousZ`. */
  summary: SalesSummary;
  verifiedSaleCount: number;
  verifiedZCount: number;
}

function createCursor(reader: LedgerReader, sha256: Sha256, previousZ: ZReport | null): Cursor {
  return {
    reader,
    sha256,
    ledgerSequence: previousZ?.lastLedgerSequence ?? 0,
    saleHash: previousZ?.lastSaleHash ?? INITIAL_HASH,
    saleNumber: null,
    previousZ,
    summary: EMPTY_SALES_SUMMARY,
    verifiedSaleCount: 0,
    verifiedZCount: 0,
  };
}

function describeMissingSale({ ledgerSequence, saleNumber }: Cursor): LedgerFailure {
  return { code: 'sale_missing', ledgerSequence: ledgerSequence + 1, previousSaleNumber: saleNumber };
}

function isSaleIntact({ saleHash, sha256 }: Cursor, sale: LedgerSale): boolean {
  // A `numeric` column can be altered to NaN or Infinity, on which canonical JSON throws.
  const isHashable = sale.lines.every(
    (line) => Number.isFinite(line.discountPct) && Number.isFinite(line.vatRate),
  );
  return isHashable && sale.hash === computeSaleHash(saleHash, sale, sha256) && validateSale(sale) === null;
}

async function checkSales(cursor: Cursor, throughSequence: number): Promise<LedgerFailure | null> {
  for await (const sales of cursor.reader.readSalePages(cursor.ledgerSequence, throughSequence)) {
    for (const sale of sales) {
      if (sale.ledgerSequence !== cursor.ledgerSequence + 1) return describeMissingSale(cursor);
      if (!isSaleIntact(cursor, sale)) {
        return { code: 'sale_altered', ledgerSequence: sale.ledgerSequence, saleNumber: sale.number };
      }
      cursor.ledgerSequence = sale.ledgerSequence;
      cursor.saleHash = sale.hash;
      cursor.saleNumber = sale.number;
      cursor.verifiedSaleCount += 1;
    }
    cursor.summary = summarizeSales(sales, cursor.summary);
  }
  return cursor.ledgerSequence < throughSequence ? describeMissingSale(cursor) : null;
}

function matchesStoredRows(
  { summary, previousZ, saleHash }: Cursor,
  { zReport, cashMoves, voidedRanges }: ClosedDay,
): boolean {
  const recomputed: ZReport = {
    ...zReport,
    ...summary,
    ...computeCashDrawer(previousZ?.openingFloatCents ?? 0, cashMoves, summary.paymentsByMethod.cash ?? 0),
    cashVarianceCents: computeCashVariance(zReport.countedCashCents, zReport.expectedCashCents),
    firstLedgerSequence: (previousZ?.lastLedgerSequence ?? 0) + 1,
    cumulativeGrossCents: (previousZ?.cumulativeGrossCents ?? 0) + summary.grossCents,
    lastSaleHash: saleHash,
    voidedRanges,
  };
  return toCanonicalJson(recomputed) === toCanonicalJson(zReport);
}

async function checkClosedDay(cursor: Cursor, day: ClosedDay): Promise<LedgerFailure | null> {
  const { zReport } = day;
  const isChained = zReport.previousChecksum === (cursor.previousZ?.checksum ?? INITIAL_HASH);
  if (!isChained || zReport.checksum !== computeZChecksum(zReport, cursor.sha256)) {
    return { code: 'z_altered', zNumber: zReport.number };
  }
  const saleFailure = await checkSales(cursor, zReport.lastLedgerSequence);
  if (saleFailure !== null) return saleFailure;
  if (!matchesStoredRows(cursor, day)) return { code: 'z_totals_mismatch', zNumber: zReport.number };
  cursor.previousZ = zReport;
  cursor.summary = EMPTY_SALES_SUMMARY;
  cursor.verifiedZCount += 1;
  return null;
}

function findUnmatchedClosing(
  closings: PeriodClosing[],
  otherClosings: PeriodClosing[],
): PeriodClosing | undefined {
  const otherContents = otherClosings.map(toCanonicalJson);
  return closings.find((closing) => !otherContents.includes(toCanonicalJson(closing)));
}

/** Advances `openPeriods` past the day's Z, and compares the closings that it implies with the stored ones. */
function checkPeriodClosings(
  openPeriods: Map<PeriodKind, OpenPeriod>,
  { zReport, periodClosings }: ClosedDay,
  sha256: Sha256,
): LedgerFailure | null {
  const expectedClosings: PeriodClosing[] = [];
  for (const kind of PERIOD_KINDS) {
    const { openPeriod, closings } = advancePeriod(kind, openPeriods.get(kind) ?? null, zReport, sha256);
    openPeriods.set(kind, openPeriod);
    expectedClosings.push(...closings);
  }
  const unmatched =
    findUnmatchedClosing(expectedClosings, periodClosings) ??
    findUnmatchedClosing(periodClosings, expectedClosings);
  return unmatched === undefined ? null : { code: 'period_closing_altered', period: unmatched.period };
}

/** Checks that the chain ends where the shop's counters say, with no record after it. */
async function checkChainEnd({ reader, ledgerSequence, saleHash }: Cursor): Promise<LedgerFailure | null> {
  const { zCounter, lastLedgerSequence, lastSaleHash } = reader.counters;
  const failure: LedgerFailure = { code: 'counters_mismatch' };
  if (ledgerSequence !== lastLedgerSequence || saleHash !== lastSaleHash) return failure;
  for await (const sales of reader.readSalePages(lastLedgerSequence, MAX_SERIAL_NUMBER)) {
    if (sales.length > 0) return failure;
  }
  return (await reader.readClosedDay(zCounter + 1)) === null ? null : failure;
}

async function checkWholeLedger(cursor: Cursor): Promise<LedgerFailure | null> {
  const { reader, sha256 } = cursor;
  const openPeriods = new Map<PeriodKind, OpenPeriod>();
  for (let zNumber = 1; zNumber <= reader.counters.zCounter; zNumber += 1) {
    const day = await reader.readClosedDay(zNumber);
    if (day === null) return { code: 'z_missing', zNumber };
    const failure = (await checkClosedDay(cursor, day)) ?? checkPeriodClosings(openPeriods, day, sha256);
    if (failure !== null) return failure;
  }
  return (await checkSales(cursor, reader.counters.lastLedgerSequence)) ?? checkChainEnd(cursor);
}

function toVerification(
  { verifiedSaleCount, verifiedZCount }: Cursor,
  failure: LedgerFailure | null,
): Verification {
  return { verifiedSaleCount, verifiedZCount, failure };
}

/** Rechecks every hash, sequence and total of a shop, holding one page of sales and one Z at a time. */
export async function verifyLedger(reader: LedgerReader, sha256: Sha256): Promise<Verification> {
  const cursor = createCursor(reader, sha256, null);
  return toVerification(cursor, await checkWholeLedger(cursor));
}

/** Rechecks one Z against its sales and its link to the previous Z. */
export async function verifyZReport(
  reader: LedgerReader,
  zNumber: number,
  sha256: Sha256,
): Promise<Verification> {
  const previousDay = await reader.readClosedDay(zNumber - 1);
  const cursor = createCursor(reader, sha256, previousDay?.zReport ?? null);
  if (zNumber > 1 && previousDay === null)
    return toVerification(cursor, { code: 'z_missing', zNumber: zNumber - 1 });
  const day = await reader.readClosedDay(zNumber);
  return toVerification(
    cursor,
    day === null ? { code: 'z_missing', zNumber } : await checkClosedDay(cursor, day),
  );
}
