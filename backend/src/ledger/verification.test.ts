import { ShopClient } from '@muselet/dev/shopClient';
import { computeSaleHash, computeZChecksum } from '@muselet/domain';
import { beforeEach, expect, it } from 'vitest';
import { runWithoutTriggers } from '../../test/ledgerFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { computeSha256 } from '../sha256';

const backend = setUpTestBackend();
let owner: ShopClient;

// Z 1 holds sales 1 to 3. Z 2 holds sale 4, a cash move and a voided block, and closes January. Sale 5 is open.
beforeEach(async () => {
  backend.clock.setTime('2027-01-31T18:00:00.000Z');
  owner = await ShopClient.createShop(backend);
  await recordSales(3);
  await owner.closeDay();
  backend.clock.setTime('2027-02-01T18:00:00.000Z');
  await recordSales(1);
  await owner.recordCashMove({ kind: 'out', amountCents: 500, reason: 'Bread' });
  const spareRegister = owner.addDevice();
  await spareRegister.reserveNumbers();
  await owner.request('retireRegister', { deviceId: spareRegister.deviceId });
  await owner.closeDay();
  await recordSales(1);
});

async function recordSales(saleCount: number) {
  const records = [];
  while (records.length < saleCount) records.push({ type: 'sale' as const, data: await owner.numberSale() });
  await owner.pushAll(records);
}

function updateRows(table: string, assignments: string, condition: string) {
  const statement = `update ${table} set ${assignments} where shop_id = '${owner.shop.id}' and ${condition}`;
  return runWithoutTriggers(backend.db, table, statement);
}

function deleteRows(table: string, condition: string) {
  const statement = `delete from ${table} where shop_id = '${owner.shop.id}' and ${condition}`;
  return runWithoutTriggers(backend.db, table, statement);
}

async function findFailure() {
  return (await owner.request('verifyLedger', {})).failure;
}

it('verifies an untouched ledger that is longer than one page', async () => {
  await recordSales(600);

  expect(await owner.request('verifyLedger', {})).toEqual({
    verifiedSaleCount: 605,
    verifiedZCount: 2,
    failure: null,
  });
});

it.each([
  ['sales', 'gross_cents = 1'],
  ['sales', "business_day = '2027-01-30'"],
  ['sale_lines', 'line_total_cents = 1'],
  ['sale_lines', "name = 'Fleurie'"],
  ['payments', "method = 'card'"],
  ['stock_moves', 'delta = 0'],
])('names the first sale after update %s set %s', async (table, assignments) => {
  await updateRows(table, assignments, 'ledger_sequence >= 2');

  expect(await findFailure()).toEqual({ code: 'sale_altered', ledgerSequence: 2, saleNumber: 2 });
});

it.each([
  ['payments', "method = 'card'", 'ledger_sequence = 5', { code: 'sale_altered', ledgerSequence: 5 }],
  ['z_reports', 'gross_cents = 1', 'number = 1', { code: 'z_altered', zNumber: 1 }],
  [
    'z_reports',
    `details = details || '{"countedCashCents": 1}'`,
    'number = 2',
    { code: 'z_altered', zNumber: 2 },
  ],
  ['cash_moves', 'amount_cents = 1', 'true', { code: 'z_totals_mismatch', zNumber: 2 }],
  ['period_closings', `details = details || '{"cumulativeGrossCents": 1}'`, 'true', { period: '2027-01' }],
])('finds update %s set %s where %s', async (table, assignments, condition, expected) => {
  await updateRows(table, assignments, condition);

  expect(await findFailure()).toMatchObject(expected);
});

it.each([
  ['sales', 'ledger_sequence = 2', { code: 'sale_missing', ledgerSequence: 2, previousSaleNumber: 1 }],
  ['sales', 'ledger_sequence = 3', { code: 'sale_missing', ledgerSequence: 3 }],
  ['sales', 'ledger_sequence = 5', { code: 'sale_missing', ledgerSequence: 5 }],
  ['sale_lines', 'ledger_sequence = 4', { code: 'sale_altered', ledgerSequence: 4 }],
  ['z_reports', 'number = 1', { code: 'z_missing', zNumber: 1 }],
  ['z_reports', 'number = 2', { code: 'z_missing', zNumber: 2 }],
  ['voided_ranges', 'true', { code: 'z_totals_mismatch', zNumber: 2 }],
  ['period_closings', 'true', { code: 'period_closing_altered', period: '2027-01' }],
])('finds delete from %s where %s', async (table, condition, expected) => {
  await deleteRows(table, condition);

  expect(await findFailure()).toMatchObject(expected);
});

it('finds a payment added at the sequence of a sale under another sale_id', async () => {
  const statement = `
    insert into payments (shop_id, ledger_sequence, position, sale_id, method, amount_cents)
    values ('${owner.shop.id}', 2, 1, gen_random_uuid(), 'cash', -1000)`;

  await runWithoutTriggers(backend.db, 'payments', statement);

  expect(await findFailure()).toMatchObject({ code: 'sale_altered', ledgerSequence: 2 });
});

it('finds a changed sale whose hash was recomputed', async () => {
  const [, , third, second] = (await owner.request('listSales', {})).sales;
  const hash = computeSaleHash(second.hash, { ...third, pointsEarned: 9 }, computeSha256);

  await updateRows('sales', `points_earned = 9, hash = '${hash}'`, 'ledger_sequence = 3');

  expect(await findFailure()).toEqual({ code: 'z_totals_mismatch', zNumber: 1 });
});

it.each([
  [{ netCents: 1 }, { code: 'z_totals_mismatch', zNumber: 1 }],
  [{ registerNames: {} }, { code: 'z_altered', zNumber: 2 }],
])('finds a Z changed to %j whose checksum was recomputed', async (changes, expected) => {
  const zReport = await owner.request('getZReport', { number: 1 });
  const checksum = computeZChecksum({ ...zReport, ...changes }, computeSha256);

  await updateRows(
    'z_reports',
    `details = details || '${JSON.stringify(changes)}', checksum = '${checksum}'`,
    'number = 1',
  );

  expect(await findFailure()).toEqual(expected);
});

it.each([{ zCounter: 1 }, { lastLedgerSequence: 4 }])(
  'finds a shop counter set back to %j',
  async (counters) => {
    await backend.db.updateTable('shops').set(counters).where('id', '=', owner.shop.id).execute();

    expect(await findFailure()).toEqual({ code: 'counters_mismatch' });
  },
);

it('verifies one Z against its own sales only', async () => {
  await updateRows('payments', "method = 'card'", 'ledger_sequence = 2');

  expect((await owner.request('verifyZReport', { number: 1 })).failure).toMatchObject({
    code: 'sale_altered',
  });
  expect(await owner.request('verifyZReport', { number: 2 })).toEqual({
    verifiedSaleCount: 1,
    verifiedZCount: 1,
    failure: null,
  });
});
