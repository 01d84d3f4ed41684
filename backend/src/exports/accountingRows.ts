import { groupBy, toLocalTime, type Payment, type SaleLine, type VatRow } from '@muselet/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import type { RangeScope } from '../statistics/rangeScope';

const SALES_PER_PAGE = 500;

/** The columns of a sale that each of its lines and payments repeats. */
export interface ExportedSale {
  businessDay: string;
  /** YYYY-MM-DDTHH:mm in the shop's time zone. */
  localTime: string;
  number: number;
  /** Null while the day is open. */
  zNumber: number | null;
  isRefund: boolean;
  registerName: string;
}

export interface ExportSource {
  db: Database;
  shopId: string;
  scope: RangeScope;
}

/** Yields the rows of `table` in ledger order, each with its sale. */
async function* readSaleParts<Part>(
  { db, shopId, scope }: ExportSource,
  table: string,
  columns: RawBuilder<unknown>,
): AsyncGenerator<{ sale: ExportedSale; part: Part }[]> {
  for (let first = scope.firstSequence; first <= scope.lastSequence; first += SALES_PER_PAGE) {
    const isInPage = sql`${scope.condition} and ledger_sequence between ${first} and ${first + SALES_PER_PAGE - 1}`;
    const [sales, parts] = await Promise.all([
      sql<Omit<ExportedSale, 'localTime'> & { ledgerSequence: number; createdAt: string; timeZone: string }>`
        select ledger_sequence, business_day, created_at, number, original_sale_id is not null as is_refund,
          receipt_context ->> 'registerName' as register_name, receipt_context #>> '{shop,timeZone}' as time_zone,
          (
            select number from z_reports where shop_id = ${shopId} and last_ledger_sequence >= ledger_sequence
            order by last_ledger_sequence, number limit 1
          ) as z_number
        from sales where ${isInPage} order by ledger_sequence
      `.execute(db),
      sql<Part & { ledgerSequence: number }>`
        select ledger_sequence, ${columns} from ${sql.table(table)} where ${isInPage} order by ledger_sequence, position
      `.execute(db),
    ]);
    const partsBySequence = groupBy(parts.rows, (part) => part.ledgerSequence);
    yield sales.rows.flatMap((row) => {
      const { date, time } = toLocalTime(row.createdAt, row.timeZone);
      const sale = { ...row, localTime: `${date}T${time}` };
      return (partsBySequence.get(row.ledgerSequence) ?? []).map((part) => ({ sale, part }));
    });
  }
}

export type ExportedLine = Pick<
  SaleLine,
  | 'name'
  | 'vintage'
  | 'category'
  | 'qty'
  | 'unitPriceCents'
  | 'discountPct'
  | 'vatRate'
  | 'vatCents'
  | 'lineTotalCents'
>;
export type ExportedPayment = Omit<Payment, 'tenderedCents'>;

export function readJournalRows(
  source: ExportSource,
): AsyncGenerator<{ sale: ExportedSale; part: ExportedLine }[]> {
  return readSaleParts(
    source,
    'sale_lines',
    sql`name, vintage, category, qty, unit_price_cents, discount_pct, vat_rate, vat_cents, line_total_cents`,
  );
}

export function readPaymentRows(
  source: ExportSource,
): AsyncGenerator<{ sale: ExportedSale; part: ExportedPayment }[]> {
  return readSaleParts(source, 'payments', sql`method, amount_cents, external_ref`);
}

export async function sumVatRows({ db, scope }: ExportSource): Promise<VatRow[]> {
  const { rows } = await sql<VatRow>`
    select vat_rate, sum(line_total_cents - vat_cents) as net_cents, sum(vat_cents) as vat_cents, sum(line_total_cents) as gross_cents
    from sale_lines where ${scope.condition}
    group by vat_rate order by vat_rate desc
  `.execute(db);
  return rows;
}
