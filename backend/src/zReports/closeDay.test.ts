import { ShopClient } from '@muselet/dev/shopClient';
import type { ZReport } from '@muselet/domain';
import { TEST_SHOP_FIELDS, buildCartLine, buildSaleDraft } from '@muselet/domain/testing';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildCashSale, refundUnits } from '../../../domain/test/ledgerBuilders';
import { attemptClose, buildDeviceStatus, pushRecords } from '../../test/ledgerFixtures';
import { setUpTestBackend } from '../../test/testBackend';

const backend = setUpTestBackend(() => ({ logger: { level: 'silent' } }));
let owner: ShopClient;

beforeEach(async () => {
  backend.clock.setTime('2027-01-09T10:00:00.000Z');
  owner = await ShopClient.createShop(backend);
});

async function listZNumbers() {
  return (await owner.request('listZReports', {})).zReports.map(({ number }) => number);
}

describe('a close', () => {
  let saleId: string;
  let zReport: ZReport;

  beforeEach(async () => {
    await owner.recordCashMove({ kind: 'float', amountCents: 10_000, reason: '' });
    saleId = (await owner.recordSale()).id;
    zReport = await owner.closeDay({ countedCashCents: 11_000 });
  });

  it('stores the Z', async () => {
    expect(zReport).toMatchObject({
      number: 1,
      businessDay: '2027-01-09',
      shop: { name: 'La Cave', legalId: '123 456 789 00012' },
      closedByMemberId: owner.member.id,
      registerNames: { [owner.deviceId]: 'Counter' },
      paymentsByMethod: { cash: 1200 },
      expectedCashCents: 11_200,
      cashVarianceCents: -200,
    });
    expect(await owner.request('getZReport', { number: 1 })).toEqual(zReport);
  });

  it('attaches its sales', async () => {
    expect(await owner.request('getSale', { id: saleId })).toMatchObject({
      zReportId: zReport.id,
      hash: zReport.lastSaleHash,
    });
  });

  it('starts an empty day', async () => {
    expect(await owner.request('getDayReport', {})).toMatchObject({
      lastZNumber: 1,
      grossCents: 0,
      cumulativeGrossCents: 1200,
      expectedCashCents: 10_000,
    });
  });
});

it('lets a cashier read the Day report but not close it', async () => {
  const cashier = await owner.addMember('cashier');

  await expect(cashier.request('closeDay', await cashier.reviewDay())).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it('refunds a sale of a closed day into the open one', async () => {
  const sale = await owner.recordSale();
  const firstZ = await owner.closeDay();

  await owner.recordSale(refundUnits(sale, [1]));

  expect(await owner.closeDay()).toMatchObject({
    salesCount: 0,
    grossCents: -1200,
    refundsCents: -1200,
    cumulativeGrossCents: 0,
    previousChecksum: firstZ.checksum,
  });
  expect(await owner.request('getSale', { id: sale.id })).toMatchObject({ status: 'refunded', zNumber: 1 });
});

it('changes no earlier Z or sale when the shop, an item, a member or a register is edited', async () => {
  const item = await owner.addItem();
  const { id } = await owner.recordSale(buildSaleDraft({ lines: [buildCartLine(item)] }));
  const zReport = await owner.closeDay();
  const sale = await owner.request('getSale', { id });

  await owner.request('updateShop', { ...TEST_SHOP_FIELDS, name: 'Le Chai', timeZone: 'Pacific/Tahiti' });
  await owner.addItems([{ ...item, name: 'Fleurie', vatRate: 10, costCents: 1, basePriceCents: 2 }]);
  await owner.request('updateMember', { id: owner.member.id, name: 'Manager', role: 'owner' });
  await owner.request('renameRegister', { deviceId: owner.deviceId, name: 'Terrace' });

  expect(await owner.request('getZReport', { number: 1 })).toEqual(zReport);
  expect(await owner.request('getSale', { id })).toEqual(sale);
  expect((await owner.request('verifyLedger', {})).failure).toBeNull();
});

describe('concurrency', () => {
  it('creates one Z from twenty simultaneous closes', async () => {
    await owner.recordSale();
    const review = await owner.reviewDay();

    const outcomes = await Promise.allSettled(
      Array.from({ length: 20 }, () => owner.request('closeDay', { ...review, requestId: randomUUID() })),
    );

    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject(
      Array(19).fill({ reason: { status: 409, blockers: [{ code: 'totals_changed' }] } }),
    );
    expect(await listZNumbers()).toEqual([1]);
  });

  it('returns the same Z to every retry of a request, even after later sales and closes', async () => {
    const request = await owner.reviewDay();

    const [zReport, simultaneousZ] = await Promise.all([
      owner.request('closeDay', request),
      owner.request('closeDay', request),
    ]);
    await owner.recordSale();
    await owner.closeDay();

    expect([simultaneousZ, await owner.request('closeDay', request)]).toEqual([zReport, zReport]);
    expect(await listZNumbers()).toEqual([2, 1]);
  });

  it('puts each sale that races a close in exactly one Z', async () => {
    // Each price is a distinct power of two, so a sum identifies the sales that it includes.
    for (const priceCents of [1, 2, 4, 8, 16, 32, 64, 128]) {
      const sale = await owner.numberSale(buildCashSale(priceCents));
      const review = await owner.reviewDay();
      const requests = [() => pushRecords(owner, 'sale', sale), () => owner.request('closeDay', review)];
      if (priceCents > 8) requests.reverse();
      await Promise.allSettled(requests.map((sendRequest) => sendRequest()));
    }
    await owner.closeDay();

    const { zReports } = await owner.request('listZReports', {});
    const { sales } = await owner.request('listSales', {});
    expect(sales).toHaveLength(8);
    for (const sale of sales)
      expect(zReports.filter(({ grossCents }) => grossCents & sale.grossCents)).toMatchObject([
        { id: sale.zReportId },
      ]);
  });
});

describe('a transaction that fails at its last write', () => {
  async function expectRollback(sendRequest: () => Promise<unknown>) {
    await sql`alter table shops add constraint injected_failure check (false) not valid`.execute(backend.db);
    try {
      await expect(sendRequest()).rejects.toMatchObject({ status: 500 });
    } finally {
      await sql`alter table shops drop constraint injected_failure`.execute(backend.db);
    }
  }

  it('leaves no gap in ledgerSequence', async () => {
    await owner.recordSale();
    const sale = await owner.numberSale();

    await expectRollback(() => pushRecords(owner, 'sale', sale));
    await pushRecords(owner, 'sale', sale);

    expect((await owner.request('listSales', {})).sales).toMatchObject([
      { ledgerSequence: 2 },
      { ledgerSequence: 1 },
    ]);
  });

  it('leaves no gap in Z numbers', async () => {
    await owner.closeDay();

    await expectRollback(() => owner.closeDay());
    await owner.closeDay();

    expect(await listZNumbers()).toEqual([2, 1]);
  });

  it('leaves no gap in number blocks', async () => {
    await expectRollback(() => owner.reserveNumbers());

    expect(await owner.reserveNumbers()).toEqual({ firstNumber: 1, lastNumber: 500 });
  });
});

describe('businessDay', () => {
  async function recordSaleAt(client: ShopClient, createdAt: string) {
    const { id } = await client.recordSale(undefined, { createdAt });
    return client.request('getSale', { id });
  }

  it("closes Saturday 23:50 and Sunday 01:30 at 02:00 as Saturday's Z", async () => {
    backend.clock.setTime('2027-01-09T22:50:00.000Z');
    await owner.recordSale(buildCashSale(1000));
    backend.clock.setTime('2027-01-10T00:30:00.000Z');
    await owner.recordSale(buildCashSale(600));
    backend.clock.setTime('2027-01-10T01:00:00.000Z');

    expect(await owner.closeDay()).toMatchObject({ businessDay: '2027-01-09', grossCents: 1600 });
  });

  it.each([
    ['Europe/Paris', '2026-03-29T04:59:59+02:00', '2026-03-28'],
    ['Europe/Paris', '2026-03-28T17:00:00-10:00', '2026-03-29'],
    ['Europe/Paris', '2026-10-25T12:59:59+09:00', '2026-10-24'],
    ['Europe/Paris', '2026-10-25T05:00:00+01:00', '2026-10-25'],
    ['Pacific/Tahiti', '2027-01-01T14:59:59Z', '2026-12-31'],
    ['Pacific/Noumea', '2026-12-31T18:00:00Z', '2027-01-01'],
  ])('of a shop in %s at %s is %s', async (timeZone, createdAt, expected) => {
    const sale = await recordSaleAt(await ShopClient.createShop(backend, { timeZone }), createdAt);

    expect(sale.businessDay).toBe(expected);
  });

  it.each([
    ['2020-06-01T12:00:00.000Z', '2027-01-09'],
    ['2027-01-10T12:00:00.000Z', '2027-01-10'],
    ['2030-06-01T12:00:00.000Z', '2027-01-12'],
  ])('clamps createdAt %s between the last empty outbox and the arrival', async (createdAt, businessDay) => {
    await owner.reserveNumbers();
    await owner.push([], buildDeviceStatus());
    backend.clock.setTime('2027-01-12T10:00:00.000Z');
    await owner.push([], buildDeviceStatus({ pendingRecordCount: 1 }));

    expect(await recordSaleAt(owner, createdAt)).toMatchObject({ createdAt, businessDay });
  });

  it('puts a late sale in the next Z, under its own day', async () => {
    const offlineRegister = owner.addDevice();
    const sale = await offlineRegister.numberSale();
    backend.clock.setTime('2027-01-11T19:00:00.000Z');
    expect(await attemptClose(owner, { acknowledgedDeviceIds: [offlineRegister.deviceId] })).toEqual([]);

    await offlineRegister.push([{ type: 'sale', data: sale }], buildDeviceStatus({ lastSaleNumber: 1 }));

    expect((await owner.request('pullChanges', {})).profile?.earliestOpenDay).toBe('2027-01-09');
    expect(await owner.closeDay()).toMatchObject({
      number: 2,
      businessDay: '2027-01-11',
      totalsByBusinessDay: { '2027-01-09': { grossCents: 1200 } },
    });
    expect((await owner.request('pullChanges', {})).profile?.earliestOpenDay).toBeNull();
  });
});
