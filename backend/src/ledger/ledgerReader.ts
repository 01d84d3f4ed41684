import type { LedgerReader, LedgerSale } from '@muselet/domain';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { splitIntoChunks } from '../chunks';
import { readSnapshot, type Database } from '../db/database';
import { listVoidedRanges } from '../registers/registerQueries';
import { getShopRow } from '../shops/shopQueries';
import { listCashMoves } from '../zReports/openDay';
import { findZReport, listPeriodClosings } from '../zReports/zReportQueries';
import { readSalePages } from './saleQueries';

/** Hashing this many sales takes about a millisecond. A push waits that long before each of its round trips. */
const SALES_PER_TURN = 10;

async function* splitPages(pages: AsyncIterable<LedgerSale[]>): AsyncGenerator<LedgerSale[]> {
  for await (const page of pages) {
    for (const sales of splitIntoChunks(page, SALES_PER_TURN)) {
      await yieldToEventLoop();
      yield sales;
    }
  }
}

/** Calls `readRows` with a reader on one snapshot, so that sales and closes can continue meanwhile. */
export function readLedger<Result>(
  db: Database,
  shopId: string,
  readRows: (reader: LedgerReader) => Promise<Result>,
): Promise<Result> {
  return readSnapshot(db, async (snapshot) =>
    readRows({
      counters: await getShopRow(snapshot, shopId),
      readSalePages: (afterSequence, throughSequence) =>
        splitPages(readSalePages(snapshot, shopId, afterSequence, throughSequence)),
      async readClosedDay(zNumber) {
        const zReport = await findZReport(snapshot, shopId, { number: zNumber });
        if (zReport === null) return null;
        return {
          zReport,
          cashMoves: await listCashMoves(snapshot, shopId, zNumber),
          voidedRanges: await listVoidedRanges(snapshot, shopId, zNumber),
          periodClosings: await listPeriodClosings(snapshot, shopId, [zNumber]),
        };
      },
    }),
  );
}
