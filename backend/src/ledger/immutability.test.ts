import { ShopClient } from '@muselet/dev/shopClient';
import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import { setUpTestBackend } from '../../test/testBackend';

const SALE_PART_TABLES = ['sale_lines', 'payments', 'stock_moves'];
const backend = setUpTestBackend();

beforeAll(async () => {
  await (await ShopClient.createShop(backend)).recordSale();
});

describe.each([
  'sales',
  ...SALE_PART_TABLES,
  'cash_moves',
  'z_reports',
  'period_closings',
  'invoices',
  'number_blocks',
  'voided_ranges',
  'rejected_records',
])('%s', (table) => {
  it.each([`update ${table} set shop_id = shop_id`, `delete from ${table}`, `truncate ${table} cascade`])(
    'refuses %s',
    async (statement) => {
      await expect(sql.raw(statement).execute(backend.db)).rejects.toThrow(`${table} is append-only`);
    },
  );
});

it('refuses a truncation that cascades from shops', async () => {
  await expect(sql`truncate shops cascade`.execute(backend.db)).rejects.toThrow('is append-only');
});

it.each(SALE_PART_TABLES)('refuses a row of %s added to a committed sale', async (table) => {
  const statements = sql.raw(`
    create temporary table copied_rows on commit drop as select * from ${table};
    update copied_rows set position = 1;
    insert into ${table} select * from copied_rows;
  `);

  await expect(statements.execute(backend.db)).rejects.toThrow('in the transaction that inserts their sale');
});
