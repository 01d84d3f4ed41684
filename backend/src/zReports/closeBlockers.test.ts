import { ShopClient } from '@muselet/dev/shopClient';
import { beforeEach, describe, expect, it } from 'vitest';
import { attemptClose, buildDeviceStatus, pushRecords } from '../../test/ledgerFixtures';
import { setUpTestBackend } from '../../test/testBackend';

const backend = setUpTestBackend();
let owner: ShopClient;
let register: ShopClient;

beforeEach(async () => {
  backend.clock.setTime('2027-01-09T10:00:00.000Z');
  owner = await ShopClient.createShop(backend);
  register = owner.addDevice();
  await register.reserveNumbers('Terrace');
});

async function buildAcknowledgements() {
  const { rejectedSales } = await owner.request('getDayReport', {});
  return {
    acknowledgedDeviceIds: [register.deviceId],
    acknowledgedRejectionDigests: rejectedSales.map(({ digest }) => digest),
  };
}

async function pushRejectedSale() {
  const sale = await register.numberSale();
  await pushRecords(register, 'sale', { ...sale, vatCents: 1 });
  return sale;
}

it.each([
  ['parked_orders', { parkedOrderCount: 2 }],
  ['unsynced_sales', { pendingRecordCount: 2 }],
])('blocks with %s until the register stops reporting %j', async (code, status) => {
  await register.push([], buildDeviceStatus(status));
  expect(await attemptClose(owner)).toMatchObject([{ code, count: 2, registerName: 'Terrace' }]);

  await register.push([], buildDeviceStatus());
  expect(await attemptClose(owner)).toEqual([]);
});

it('blocks on a gap in the numbers of a register until the missing sales arrive', async () => {
  const firstSale = await register.numberSale();
  await register.recordSale();
  const thirdSale = await register.numberSale();
  await register.push([], buildDeviceStatus({ lastSaleNumber: 3 }));
  expect(await attemptClose(owner)).toMatchObject([{ code: 'unsynced_sales', count: 2 }]);

  await pushRecords(register, 'sale', firstSale, thirdSale);
  expect(await attemptClose(owner)).toEqual([]);
});

it.each([
  ['a sale', () => register.recordSale()],
  ['another close', () => owner.closeDay()],
  ['a cash move', () => register.recordCashMove({ kind: 'out', amountCents: 500, reason: 'Bread' })],
])('blocks with totals_changed after %s since the review', async (_title, changeDay) => {
  const review = await owner.reviewDay();

  await changeDay();

  expect(await attemptClose(owner, { ...review, expectedCashCents: 0 })).toEqual([
    { code: 'totals_changed' },
  ]);
});

describe('a silent register', () => {
  it('blocks after 30 seconds', async () => {
    backend.clock.advanceTime(29_999);
    expect(await attemptClose(owner)).toEqual([]);

    backend.clock.advanceTime(1);
    expect(await attemptClose(owner, { acknowledgedDeviceIds: [owner.deviceId] })).toMatchObject([
      { code: 'device_unreachable', deviceId: register.deviceId },
    ]);
  });

  it('is recorded on the Z that acknowledges it, and blocks the next one again', async () => {
    backend.clock.advanceTime(30_000);

    const zReport = await owner.closeDay(await buildAcknowledgements());

    expect(zReport.unreachableRegisters).toEqual([
      { deviceId: register.deviceId, name: 'Terrace', lastSeenAt: '2027-01-09T10:00:00.000Z' },
    ]);
    expect(await attemptClose(owner)).toMatchObject([{ code: 'device_unreachable' }]);
  });

  it('loses all its blockers when it is retired', async () => {
    await register.push([], { parkedOrderCount: 1, pendingRecordCount: 1, lastSaleNumber: 1 });
    backend.clock.advanceTime(30_000);

    await owner.request('retireRegister', { deviceId: register.deviceId });

    expect(await attemptClose(owner)).toEqual([]);
  });
});

describe('a rejected sale', () => {
  it('blocks without counting as a gap', async () => {
    const { id } = await pushRejectedSale();
    await register.recordSale();

    expect(await attemptClose(owner)).toMatchObject([{ code: 'rejected_sales', sales: [{ saleId: id }] }]);
  });

  it('is recorded with its tenders, outside the totals, on the Z that acknowledges it', async () => {
    await pushRejectedSale();

    expect(await owner.closeDay(await buildAcknowledgements())).toMatchObject({
      grossCents: 0,
      rejectedSales: [
        { number: 1, code: 'totals_mismatch', payments: [{ method: 'cash', amountCents: 1200 }] },
      ],
    });
    expect((await owner.request('verifyLedger', {})).failure).toBeNull();
  });

  it('blocks no later Z when it is retried', async () => {
    const sale = await pushRejectedSale();
    await owner.closeDay(await buildAcknowledgements());

    await pushRecords(register, 'sale', { ...sale, vatCents: 1 }, await register.numberSale());

    expect(await attemptClose(owner)).toEqual([]);
  });

  it('is not covered by the acknowledgement of an earlier one', async () => {
    await pushRejectedSale();
    const acknowledgements = await buildAcknowledgements();
    await pushRejectedSale();

    expect(await attemptClose(owner, acknowledgements)).toMatchObject([{ sales: [{ number: 2 }] }]);
  });

  it('stops blocking once it is accepted', async () => {
    await pushRecords(register, 'sale', await pushRejectedSale());

    expect(await owner.closeDay()).toMatchObject({ grossCents: 1200, rejectedSales: [] });
  });

  it('keeps its number used when it is accepted under another one', async () => {
    await register.recordSale(await pushRejectedSale());

    expect(await owner.closeDay(await buildAcknowledgements())).toMatchObject({
      rejectedSales: [{ number: 1 }],
    });
  });
});

describe('with every cause at once', () => {
  const listCodes = async (request: object) => (await attemptClose(owner, request))?.map(({ code }) => code);
  let review: object;

  beforeEach(async () => {
    review = await owner.reviewDay();
    await register.recordSale();
    await pushRejectedSale();
    await register.push([], { parkedOrderCount: 1, pendingRecordCount: 1, lastSaleNumber: 3 });
    backend.clock.advanceTime(30_000);
  });

  it('lists every blocker', async () => {
    expect(await listCodes(review)).toEqual([
      'parked_orders',
      'unsynced_sales',
      'device_unreachable',
      'rejected_sales',
      'totals_changed',
    ]);
  });

  it('lets the owner acknowledge only two kinds', async () => {
    expect(await listCodes({ ...review, ...(await buildAcknowledgements()) })).toEqual([
      'parked_orders',
      'unsynced_sales',
      'totals_changed',
    ]);
  });
});
