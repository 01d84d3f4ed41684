import {
  assertValidRange,
  MAX_SERIAL_NUMBER,
  summarizeLineGroups,
  type DateRange,
  type DayFigures,
  type LineGroup,
  type Statistics,
} from '@muselet/domain';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { CUSTOM_PLAN } from '../db/preparedStatements';
import type { Handlers } from '../http/handlerTypes';
import { resolveRangeScope, type RangeScope } from './rangeScope';

async function listDayFigures(
  db: Database,
  shopId: string,
  { from, to }: DateRange,
  lastSequence = MAX_SERIAL_NUMBER,
): Promise<DayFigures[]> {
  const { rows } = await sql<DayFigures>`
    select business_day, sum(gross_cents) as gross_cents, sum(gross_cents - vat_cents) as net_cents, sum(margin_cents) as margin_cents,
      count(*) filter (where original_sale_id is null) as sales_count,
      coalesce(sum(gross_cents) filter (where original_sale_id is not null), 0) as refunds_cents
    from sales
    where shop_id = ${shopId} and business_day between ${from} and ${to} and ledger_sequence <= ${lastSequence}
    group by business_day
    order by business_day ${CUSTOM_PLAN}
  `.execute(db);
  return rows;
}

async function listLineGroups(db: Database, { condition }: RangeScope): Promise<LineGroup[]> {
  const { rows } = await sql<LineGroup>`
    select item_id, category, min(name collate "C") as name, min(vintage) as vintage, sum(qty) as qty,
      sum(line_total_cents) as gross_cents, sum(line_total_cents) - sum(vat_cents) as net_cents,
      sum(line_total_cents) - sum(vat_cents) - sum(qty::bigint * cost_cents) as margin_cents
    from sale_lines where ${condition}
    group by item_id, category
  `.execute(db);
  return rows;
}

async function sumPaymentsByMethod(
  db: Database,
  { condition }: RangeScope,
): Promise<Statistics['paymentsByMethod']> {
  const rows = await db
    .selectFrom('payments')
    .select(({ fn }) => ['method', fn.sum<number>('amountCents').as('amountCents')])
    .where(condition)
    .groupBy('method')
    .execute();
  return Object.fromEntries(rows.map((row) => [row.method, row.amountCents]));
}

export const statisticsHandlers = {
  async getStatistics({ db, shopId }, range) {
    assertValidRange(range);
    // The scope ends at a fixed ledgerSequence, so the three queries agree even while sales arrive.
    const scope = await resolveRangeScope(db, shopId, range);
    const [days, lineGroups, paymentsByMethod] = await Promise.all([
      listDayFigures(db, shopId, range, scope.lastSequence),
      listLineGroups(db, scope),
      sumPaymentsByMethod(db, scope),
    ]);
    return { days, ...summarizeLineGroups(lineGroups), paymentsByMethod };
  },

  async listDayFigures({ db, shopId }, range) {
    assertValidRange(range);
    return { days: await listDayFigures(db, shopId, range) };
  },
} satisfies Partial<Handlers>;
