import { buildSaleDraft } from '@muselet/domain/testing';
import { expect, it } from 'vitest';
import { setUpTestBackend } from '../../../backend/test/testBackend';
import { createShopWithRegister, disconnectDevice, refundFirstLine } from '../../test/deviceFixtures';
import { fetchSalesPage } from './saleHistory';

const backend = setUpTestBackend();

it('keeps the latest sale and the 1,000 synced before it', async () => {
  const { device } = await createShopWithRegister(backend);
  for (let number = 1; number <= 1005; number += 1) {
    await device.runtime.recordSale(buildSaleDraft());
    if (number % 335 === 0) await device.sync();
  }

  await device.restart();
  await disconnectDevice(device);
  const { sales, isLocal } = await fetchSalesPage(device.runtime, {});

  expect([isLocal, sales.length, sales[0].number, sales.at(-1).number]).toEqual([true, 1001, 1005, 5]);
  expect(await refundFirstLine(device, sales.at(-1))).toMatchObject({ number: 1006, grossCents: -1200 });
});
