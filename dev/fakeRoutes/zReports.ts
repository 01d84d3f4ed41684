import { computeSha256 } from '@muselet/backend/sha256';
import {
  assertDayClosable,
  buildDayReport,
  buildPeriodClosings,
  buildZReport,
  paginateRows,
  PERIOD_KINDS,
  settleRegister,
  summarizeSales,
  verifyLedger,
  verifyZReport,
  Z_REPORTS_PAGE_SIZE,
  zReportSummarySchema,
  type LedgerReader,
  type OpenDay,
  type RejectedSale,
} from '@muselet/domain';
import { randomUUID } from 'node:crypto';
import type { FakeHandlers } from './handlerTypes';
import { createDayRecords, markProfileChanged, requireRow, type ShopState } from './state';

/** A rejection that used up another number stays listed. An `id_conflict` is a different sale with the same id. */
function wasStoredLater({ code, saleId, number }: RejectedSale, sales: ShopState['sales']): boolean {
  const stored = saleId === null ? undefined : sales.get(saleId);
  if (stored === undefined || code === 'id_conflict') return false;
  return (
    code === 'number_taken' || code === 'number_not_reserved' || number === null || number === stored.number
  );
}

export function buildOpenDay({
  shop,
  counters,
  sales,
  registers,
  dayRecords,
  closedDays,
}: ShopState): OpenDay {
  const previousZ = closedDays.at(-1)?.zReport ?? null;
  return {
    ...counters,
    ...dayRecords,
    shop,
    previousZ,
    summary: summarizeSales([...sales.values()].slice(previousZ?.lastLedgerSequence ?? 0)),
    registers: [...registers.values()].sort((left, right) => left.name.localeCompare(right.name)),
    rejectedSales: dayRecords.rejectedSales.filter((rejection) => !wasStoredLater(rejection, sales)),
  };
}

function createLedgerReader({ shop, counters, sales, closedDays }: ShopState): LedgerReader {
  return {
    counters: { ...counters, zCounter: shop.zCounter },
    readClosedDay: async (zNumber) => closedDays[zNumber - 1] ?? null,
    readSalePages: (afterSequence, throughSequence) => [
      [...sales.values()].slice(afterSequence, throughSequence),
    ],
  };
}

export const zReportHandlers = {
  getDayReport: ({ state, now }) => buildDayReport(buildOpenDay(state), now),

  closeDay({ state, member, now }, request) {
    const { requestId, countedCashCents } = request;
    const replayed = state.closedDays.find((closedDay) => closedDay.requestId === requestId);
    if (replayed !== undefined) return replayed.zReport;

    const day = buildOpenDay(state);
    assertDayClosable(day, request, now);
    const closing = { id: randomUUID(), closedAt: now, closedByMemberId: member.id, countedCashCents };
    const zReport = buildZReport(day, closing, [...state.members.values()], computeSha256);
    const earlierZReports = state.closedDays.map((closedDay) => closedDay.zReport);
    const periodClosings = PERIOD_KINDS.flatMap((kind) =>
      buildPeriodClosings(kind, earlierZReports, zReport, computeSha256),
    );

    state.closedDays.push({ ...state.dayRecords, zReport, periodClosings, requestId });
    for (const register of day.registers) state.registers.set(register.deviceId, settleRegister(register));
    state.dayRecords = createDayRecords();
    state.shop = { ...state.shop, zCounter: zReport.number };
    state.earliestOpenDay = null;
    markProfileChanged(state);
    return zReport;
  },

  listZReports({ state }, { before = Infinity }) {
    const days = state.closedDays.slice(0, before - 1).reverse();
    const { rows, nextCursor } = paginateRows(days, Z_REPORTS_PAGE_SIZE, ({ zReport }) => zReport.number);
    return {
      zReports: rows.map(({ zReport }) => zReportSummarySchema.parse(zReport)),
      periodClosings: rows
        .flatMap(({ periodClosings }) => periodClosings)
        .sort((left, right) => right.period.localeCompare(left.period)),
      nextCursor,
    };
  },

  getZReport: ({ state }, { number }) => requireRow(state.closedDays[number - 1], `Z ${number}`).zReport,

  getPeriodClosing({ state }, { period }) {
    const closings = state.closedDays.flatMap(({ periodClosings }) => periodClosings);
    const closing = closings.find((candidate) => candidate.period === period);
    return requireRow(closing, `closing for ${period}`);
  },

  verifyLedger: ({ state }) => verifyLedger(createLedgerReader(state), computeSha256),

  verifyZReport: ({ state }, { number }) => verifyZReport(createLedgerReader(state), number, computeSha256),
} satisfies Partial<FakeHandlers>;
