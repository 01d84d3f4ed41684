import {
  ApiError,
  buildDayReport,
  MAX_SERIAL_NUMBER,
  paginateRows,
  Z_REPORTS_PAGE_SIZE,
} from '@muselet/domain';
import { readSnapshot } from '../db/database';
import type { Handlers } from '../http/handlerTypes';
import { getShopRow } from '../shops/shopQueries';
import { closeDay } from './closeDay';
import { loadOpenDay } from './openDay';
import { findPeriodClosing, findZReport, listPeriodClosings } from './zReportQueries';

export const zReportHandlers = {
  closeDay,

  async getDayReport({ db, shopId, clock }) {
    const day = await readSnapshot(db, async (snapshot) =>
      loadOpenDay(snapshot, await getShopRow(snapshot, shopId)),
    );
    return buildDayReport(day, clock.now().toISOString());
  },

  async listZReports({ db, shopId }, { before = MAX_SERIAL_NUMBER }) {
    const summaries = await db
      .selectFrom('zReports')
      .select(['id', 'number', 'businessDay', 'closedAt', 'salesCount', 'grossCents'])
      .where('shopId', '=', shopId)
      .where('number', '<', before)
      .orderBy('number', 'desc')
      .limit(Z_REPORTS_PAGE_SIZE + 1)
      .execute();
    const { rows: zReports, nextCursor } = paginateRows(
      summaries,
      Z_REPORTS_PAGE_SIZE,
      ({ number }) => number,
    );
    const zNumbers = zReports.map(({ number }) => number);
    return { zReports, periodClosings: await listPeriodClosings(db, shopId, zNumbers), nextCursor };
  },

  async getZReport({ db, shopId }, { number }) {
    const zReport = await findZReport(db, shopId, { number });
    if (zReport === null) throw new ApiError('not_found', `No Z report has number ${number}`);
    return zReport;
  },

  async getPeriodClosing({ db, shopId }, { period }) {
    const closing = await findPeriodClosing(db, shopId, period);
    if (closing === null) throw new ApiError('not_found', `No closing has period ${period}`);
    return closing;
  },
} satisfies Partial<Handlers>;
