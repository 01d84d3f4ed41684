import { failRequests } from '@muselet/dev/networkFaults';
import { buildSaleDraft } from '@muselet/domain/testing';
import { describe, expect, it } from 'vitest';
import { setUpTestBackend } from '../../../backend/test/testBackend';
import { createShopWithRegister, disconnectDevice, refundFirstLine } from '../../test/deviceFixtures';
import { fetchSale, fetchSalesPage } from './saleHistory';

const backend = setUpTestBackend();

it('keeps the latest sale and the 1,000 synced before it', async () => {
  const { device } = await createShopWithRegister(backend);
  for (let number = 1; number <= 1005; number += 1) {
    await device.runtime.recordSale(buildSaleDraft());
    if (number % 335 === 0) await device.sync();
  }

  await device.restart();
  await disconnectDevice(device);
  const { sales } = await fetchSalesPage(device.runtime, {});

  expect([sales.length, sales[0].number, sales.at(-1).number]).toEqual([1001, 1005, 5]);
  expect(await refundFirstLine(device, sales.at(-1))).toMatchObject({ number: 1006, grossCents: -1200 });
});

describe.each(['unreachable', 'internal_error', 'database_unavailable'])('after %s', (code) => {
  async function createFailingServer() {
    const { device, owner } = await createShopWithRegister(backend);
    const sale = await owner.recordSale();
    device.interceptRequest = failRequests(code);
    return { runtime: device.runtime, sale };
  }

  it("gives the cause for another register's sale", async () => {
    const { runtime, sale } = await createFailingServer();

    await expect(fetchSale(runtime, sale.id)).rejects.toMatchObject({ code });
  });

  it('gives the cause that the last sync found', async () => {
    const { runtime } = await createFailingServer();
    await runtime.sync.syncNow();

    expect(await fetchSalesPage(runtime, {})).toMatchObject({ sales: [], serverError: { code } });
  });
});
