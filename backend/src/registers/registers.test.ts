import { ShopClient } from '@muselet/dev/shopClient';
import { countRangeNumbers, mergeRanges, toSingleRange } from '@muselet/domain';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildDeviceStatus, pushRecords } from '../../test/ledgerFixtures';
import { setUpTestBackend } from '../../test/testBackend';

const backend = setUpTestBackend();
let owner: ShopClient;

beforeEach(async () => {
  backend.clock.setTime('2027-01-09T10:00:00.000Z');
  owner = await ShopClient.createShop(backend);
});

const retireRegister = ({ deviceId }: ShopClient) => owner.request('retireRegister', { deviceId });

async function getAssignment(client: ShopClient) {
  return (await client.request('pushRecords', { records: [] })).register;
}

describe('reservation', () => {
  it('gives simultaneous requests contiguous blocks of 500 that do not overlap', async () => {
    const blocks = await Promise.all(Array.from({ length: 6 }, () => owner.addDevice().reserveNumbers()));

    expect(mergeRanges(blocks)).toEqual([{ firstNumber: 1, lastNumber: 3000 }]);
    expect(countRangeNumbers(blocks)).toBe(3000);
  });

  it('returns the same block for a repeated requestId', async () => {
    const request = { requestId: randomUUID(), deviceName: 'Counter' };
    const block = await owner.request('reserveNumbers', request);

    expect(await owner.request('reserveNumbers', request)).toEqual(block);
    expect(await owner.reserveNumbers()).toEqual({ firstNumber: 501, lastNumber: 1000 });
  });

  it('resumes above the highest number received, also after a close', async () => {
    await owner.recordSale();
    await owner.recordSale();
    await owner.closeDay();

    expect((await getAssignment(owner))?.availableRanges).toEqual([{ firstNumber: 3, lastNumber: 500 }]);
  });

  it('does not make a register of a device that only reports a status', async () => {
    await owner.push([], buildDeviceStatus({ parkedOrderCount: 1 }));

    expect(await getAssignment(owner)).toBeNull();
  });

  it("keeps the owner's name for a register when it reserves again", async () => {
    await owner.reserveNumbers('Counter');
    await owner.request('renameRegister', { deviceId: owner.deviceId, name: 'Terrace' });

    await owner.reserveNumbers('Counter');

    expect((await getAssignment(owner))?.name).toBe('Terrace');
  });
});

describe('retirement', () => {
  it('voids the unused numbers once, and lists them on the next Z only', async () => {
    await owner.recordSale();

    await retireRegister(owner);
    await retireRegister(owner);

    expect(await getAssignment(owner)).toMatchObject({ isRetired: true, availableRanges: [] });
    expect((await owner.closeDay()).voidedRanges).toMatchObject([
      { firstNumber: 2, lastNumber: 500, mayHideSales: false, memberId: owner.member.id },
    ]);
    expect((await owner.closeDay()).voidedRanges).toEqual([]);
  });

  it.each([
    ['is silent', () => backend.clock.advanceTime(30_000)],
    ['has pending records', () => owner.push([], buildDeviceStatus({ pendingRecordCount: 1 }))],
    ['has a gap', () => owner.push([], buildDeviceStatus({ lastSaleNumber: 1 }))],
  ])('warns of lost sales if the register %s', async (_title, desynchronizeRegister) => {
    await owner.reserveNumbers();
    await desynchronizeRegister();

    await retireRegister(owner);

    expect((await owner.closeDay()).voidedRanges).toMatchObject([{ firstNumber: 1, mayHideSales: true }]);
  });

  it('accepts a later sale with a voided number as an anomaly', async () => {
    const sale = await owner.numberSale();
    await retireRegister(owner);

    await pushRecords(owner, 'sale', sale);

    expect(await owner.closeDay()).toMatchObject({
      grossCents: 1200,
      anomalies: [{ code: 'voided_number', saleId: sale.id, saleNumber: 1 }],
    });
    expect((await owner.request('verifyLedger', {})).failure).toBeNull();
  });

  it('refuses a further block', async () => {
    await owner.recordSale();
    await retireRegister(owner);

    await expect(owner.reserveNumbers()).rejects.toMatchObject({ code: 'register_retired' });
  });

  it('never reissues a voided number to a reactivated register', async () => {
    await owner.recordSale();
    await retireRegister(owner);

    const request = { requestId: randomUUID(), deviceName: 'Cellar', shouldReactivate: true };
    const { register } = await owner.request('reserveNumbers', request);
    await owner.recordSale(undefined, { number: 501 });

    expect(register).toEqual({
      name: 'Cellar',
      isRetired: false,
      availableRanges: [{ firstNumber: 501, lastNumber: 1000 }],
    });
    expect(await owner.closeDay()).toMatchObject({ salesCount: 2, anomalies: [] });
  });

  it('does not find the register of another shop', async () => {
    const otherOwner = await ShopClient.createShop(backend);
    await otherOwner.reserveNumbers();

    await expect(retireRegister(otherOwner)).rejects.toMatchObject({ code: 'not_found' });
  });
});

it('accounts for every number exactly once, as used, reserved or voided', async () => {
  const lostRegister = owner.addDevice();
  await owner.recordSale();
  await lostRegister.recordSale();
  await owner.closeDay();
  await lostRegister.numberSale();
  await lostRegister.recordSale();
  await pushRecords(lostRegister, 'sale', await lostRegister.numberSale(undefined, { vatCents: 1 }));
  await retireRegister(lostRegister);
  await owner.recordSale();
  await owner.reserveNumbers();

  const { sales } = await owner.request('listSales', {});
  const { rejectedSales } = await owner.request('getDayReport', {});
  const { registers, voidedRanges } = await owner.request('listRegisters', {});

  expect(mergeRanges([...sales, ...rejectedSales].map(({ number }) => toSingleRange(number!)))).toEqual([
    { firstNumber: 1, lastNumber: 2 },
    { firstNumber: 501, lastNumber: 501 },
    { firstNumber: 503, lastNumber: 504 },
  ]);
  expect(registers.flatMap(({ reservedRanges }) => reservedRanges)).toEqual([
    { firstNumber: 3, lastNumber: 500 },
    { firstNumber: 1001, lastNumber: 1500 },
  ]);
  expect(voidedRanges).toMatchObject([
    { firstNumber: 502, lastNumber: 502 },
    { firstNumber: 505, lastNumber: 1000 },
  ]);
});
