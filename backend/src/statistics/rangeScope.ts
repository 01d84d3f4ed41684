import type { DateRange } from '@muselet/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import { CUSTOM_PLAN } from '../db/preparedStatements';

/** The sales of a range of business days, as a span of `ledgerSequence`. */
export interface RangeScope {
  firstSequence: number;
  lastSequence: number;
  /** A condition on any table keyed by (shop_id, ledger_sequence). It needs no join with `sales`. */
  condition: RawBuilder<boolean>;
}

/** Sales arrive almost in order, so a range is one span of the ledger less the few late sales of other days. */
export async function resolveRangeScope(
  db: Database,
  shopId: string,
  { from, to }: DateRange,
): Promise<RangeScope> {
  const { firstSequence, lastSequence, saleCount } = await db
    .selectFrom('sales')
    .select([
      sql<number>`coalesce(min(ledger_sequence), 1)`.as('firstSequence'),
      sql<number>`coalesce(max(ledger_sequence), 0)`.as('lastSequence'),
      sql<number>`count(*)`.as('saleCount'),
    ])
    .where(sql<boolean>`shop_id = ${shopId} and business_day between ${from} and ${to} ${CUSTOM_PLAN}`)
    .executeTakeFirstOrThrow();

  const isInSpan = sql<boolean>`shop_id = ${shopId} and ledger_sequence between ${firstSequence} and ${lastSequence} ${CUSTOM_PLAN}`;
  if (saleCount === lastSequence - firstSequence + 1)
    return { firstSequence, lastSequence, condition: isInSpan };
  const excludedSales = await db
    .selectFrom('sales')
    .select('ledgerSequence')
    .where(isInSpan)
    .where(sql<boolean>`business_day not between ${from} and ${to}`)
    .execute();
  const excludedSequences = excludedSales.map((row) => row.ledgerSequence);
  return {
    firstSequence,
    lastSequence,
    condition: sql`${isInSpan} and ledger_sequence <> all(${excludedSequences})`,
  };
}
