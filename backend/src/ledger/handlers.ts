import {
  BEST_SELLER_COUNT,
  BEST_SELLER_SALE_COUNT,
  MAX_SERIAL_NUMBER,
  paginateRows,
  SALES_PAGE_SIZE,
  verifyLedger,
  verifyZReport,
} from '@muselet/domain';
import type { Handlers } from '../http/handlerTypes';
import { computeSha256 } from '../sha256';
import { getShopRow } from '../shops/shopQueries';
import { readLedger } from './ledgerReader';
import { getSaleDetail, loadSaleDetails } from './saleDetails';
import { findSales } from './saleQueries';

export const ledgerHandlers = {
  async listSales({ db, shopId }, { before = MAX_SERIAL_NUMBER, ...filter }) {
    const sales = await findSales(db, shopId, (query) =>
      query
        .where((where) => where.and(filter))
        .where('ledgerSequence', '<', before)
        .orderBy('ledgerSequence', 'desc')
        .limit(SALES_PAGE_SIZE + 1),
    );
    const { rows, nextCursor } = paginateRows(sales, SALES_PAGE_SIZE, (sale) => sale.ledgerSequence);
    return { sales: await loadSaleDetails(db, shopId, rows), nextCursor };
  },

  getSale: ({ db, shopId }, { id }) => getSaleDetail(db, shopId, id),

  async listBestSellers({ db, shopId }) {
    const { lastLedgerSequence } = await getShopRow(db, shopId);
    const rows = await db
      .selectFrom('saleLines')
      .select('itemId')
      .where('shopId', '=', shopId)
      .where('ledgerSequence', '>', lastLedgerSequence - BEST_SELLER_SALE_COUNT)
      .where('qty', '>', 0)
      .groupBy('itemId')
      .orderBy(({ fn }) => fn.countAll(), 'desc')
      .orderBy('itemId')
      .limit(BEST_SELLER_COUNT)
      .execute();
    return { itemIds: rows.map((row) => row.itemId) };
  },

  verifyLedger: ({ db, shopId }) => readLedger(db, shopId, (reader) => verifyLedger(reader, computeSha256)),

  verifyZReport: ({ db, shopId }, { number }) =>
    readLedger(db, shopId, (reader) => verifyZReport(reader, number, computeSha256)),
} satisfies Partial<Handlers>;
