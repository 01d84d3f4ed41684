import { describe, expect, it } from 'vitest';
import { setUpTestBackend } from '../../../backend/test/testBackend';
import {
  createShopWithRegister,
  createShopWithSale,
  disconnectDevice,
  sellItem,
  syncWithLostResponse,
} from '../../test/deviceFixtures';
import { recordCashMove } from './moves';
import { fetchDayReport } from './dayReport';

const backend = setUpTestBackend();

describe('the offline Day report', () => {
  it("adds the device's later sales and cash moves to the last server figures", async () => {
    const { device, item, owner } = await createShopWithSale(backend);
    await owner.recordSale();
    await fetchDayReport(device.runtime);
    await sellItem(device, item, 1, 'card');
    await recordCashMove(device.runtime, { kind: 'out', amountCents: 500, reason: 'Ice' });
    await device.sync();
    await sellItem(device, item, 3);

    await device.restart();
    await disconnectDevice(device);

    expect(await fetchDayReport(device.runtime)).toMatchObject({
      isLocal: true,
      report: {
        salesCount: 4,
        grossCents: 8400,
        paymentsByMethod: { cash: 7200, card: 1200 },
        expectedCashCents: 6700,
      },
    });
  });

  it('counts once the records whose push response was lost', async () => {
    const { device, item } = await createShopWithRegister(backend);
    await sellItem(device, item);
    await recordCashMove(device.runtime, { kind: 'in', amountCents: 500, reason: 'Coins' });
    await syncWithLostResponse(device);
    await device.runtime.snapshots.fetchDayReport();

    const { report } = await fetchDayReport(device.runtime);

    expect(report).toMatchObject({ salesCount: 1, grossCents: 1200, expectedCashCents: 1700 });
  });

  it('does not carry into the new day a closed sale whose push response was lost', async () => {
    const { device, item, owner } = await createShopWithRegister(backend);
    await sellItem(device, item);
    await syncWithLostResponse(device);
    await owner.closeDay();
    await device.restart();
    await fetchDayReport(device.runtime);
    await disconnectDevice(device);

    const { report } = await fetchDayReport(device.runtime);

    expect(report).toMatchObject({ lastZNumber: 1, salesCount: 0, grossCents: 0 });
  });

  it('starts a new day after a close on another device', async () => {
    const { device, item, owner } = await createShopWithSale(backend);
    await owner.closeDay();
    await device.sync();
    await disconnectDevice(device);
    await sellItem(device, item);

    const { report } = await fetchDayReport(device.runtime);

    expect(report).toMatchObject({ lastZNumber: 1, salesCount: 1, grossCents: 1200 });
  });
});
