import { z } from 'zod';
import { sumBy } from '../common/collections';
import { dateSchema, hashSchema, idSchema, serialNumberSchema, timestampSchema } from '../common/fields';
import { toCanonicalJson, type Sha256 } from '../ledger/hashing';
import { shopIdentitySchema } from '../shop/shop';
import { addTotals, createEmptyTotals, totalsSchema, type Totals } from './totals';
import type { ZReport } from './zReport';

export const PERIOD_KINDS = ['month', 'year'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export const periodClosingSchema = z.object({
  formatVersion: z.int(),
  shopId: idSchema,
  shop: shopIdentitySchema,
  kind: z.enum(PERIOD_KINDS),
  /** YYYY-MM or YYYY. */
  period: z.string(),
  /** The Z whose closing wrote this record. */
  zNumber: serialNumberSchema,
  closedAt: timestampSchema,
  /** The sales whose `businessDay` is in the period. */
  totals: totalsSchema,
  grossByBusinessDay: z.record(dateSchema, z.int()),
  /** The sales of earlier periods that arrived after those were closed. */
  lateTotals: totalsSchema,
  cumulativeGrossCents: z.int(),
  checksum: hashSchema,
});
export type PeriodClosing = z.infer<typeof periodClosingSchema>;

/** The running totals of the month or year of the latest Z. */
export type OpenPeriod = Pick<PeriodClosing, 'period' | 'totals' | 'grossByBusinessDay' | 'lateTotals'>;

export function getPeriod(businessDay: string, kind: PeriodKind): string {
  return businessDay.slice(0, kind === 'month' ? 'YYYY-MM'.length : 'YYYY'.length);
}

function createOpenPeriod(period: string): OpenPeriod {
  return { period, totals: createEmptyTotals(), grossByBusinessDay: {}, lateTotals: createEmptyTotals() };
}

function addBusinessDay(target: OpenPeriod, businessDay: string, totals: Totals): OpenPeriod {
  if (!businessDay.startsWith(target.period))
    return { ...target, lateTotals: addTotals(target.lateTotals, totals) };
  const dayGrossCents = (target.grossByBusinessDay[businessDay] ?? 0) + totals.grossCents;
  return {
    ...target,
    totals: addTotals(target.totals, totals),
    grossByBusinessDay: { ...target.grossByBusinessDay, [businessDay]: dayGrossCents },
  };
}

/** Adds each day of `zReport` to its own period or, if that one is already closed, to `openPeriod`. */
function distributeBusinessDays(
  kind: PeriodKind,
  openPeriod: OpenPeriod | null,
  zReport: ZReport,
): Map<string, OpenPeriod> {
  const periods = new Map(openPeriod === null ? [] : [[openPeriod.period, openPeriod]]);
  for (const [businessDay, totals] of Object.entries(zReport.totalsByBusinessDay)) {
    const ownPeriod = getPeriod(businessDay, kind);
    const period = openPeriod !== null && ownPeriod < openPeriod.period ? openPeriod.period : ownPeriod;
    periods.set(period, addBusinessDay(periods.get(period) ?? createOpenPeriod(period), businessDay, totals));
  }
  return periods;
}

/** Adds `zReport` to `openPeriod`. Returns the new open period and a closing for each period that ended, oldest first. */
export function advancePeriod(
  kind: PeriodKind,
  openPeriod: OpenPeriod | null,
  zReport: ZReport,
  sha256: Sha256,
): { openPeriod: OpenPeriod; closings: PeriodClosing[] } {
  const currentPeriod = getPeriod(zReport.businessDay, kind);
  const periods = distributeBusinessDays(kind, openPeriod, zReport);
  const sortedPeriods = [...periods.values()].sort((left, right) => left.period.localeCompare(right.period));
  const { formatVersion, shopId, shop, number: zNumber, closedAt } = zReport;

  const closings = sortedPeriods
    .filter(({ period }) => period < currentPeriod)
    .map((endedPeriod, index) => {
      const laterGrossCents = sumBy(sortedPeriods.slice(index + 1), ({ totals }) => totals.grossCents);
      const cumulativeGrossCents = zReport.cumulativeGrossCents - laterGrossCents;
      const content = {
        ...endedPeriod,
        formatVersion,
        shopId,
        shop,
        kind,
        zNumber,
        closedAt,
        cumulativeGrossCents,
      };
      return { ...content, checksum: sha256(zReport.checksum + toCanonicalJson(content)) };
    });
  return { openPeriod: periods.get(currentPeriod) ?? createOpenPeriod(currentPeriod), closings };
}

/** `earlierZReports` are in order and include every Z in the period of the last one. */
export function buildPeriodClosings(
  kind: PeriodKind,
  earlierZReports: readonly ZReport[],
  zReport: ZReport,
  sha256: Sha256,
): PeriodClosing[] {
  let openPeriod: OpenPeriod | null = null;
  for (const earlierZ of earlierZReports)
    openPeriod = advancePeriod(kind, openPeriod, earlierZ, sha256).openPeriod;
  return advancePeriod(kind, openPeriod, zReport, sha256).closings;
}
