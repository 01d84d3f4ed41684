import { createTestId } from '@muselet/domain/testing';
import { describe, expect, it } from 'vitest';
import { setUpTestBackend } from '../../../backend/test/testBackend';
import {
  createShopWithRegister,
  editOnServer,
  findStorageKeys,
  getCustomers,
  listServerNumbers,
  sellItem,
  switchMember,
} from '../../test/deviceFixtures';
import { attachCustomer } from './cartEditing';
import { deleteCustomer, editCustomer } from './customerEditing';
import { recordPointsAdjustment } from './moves';

const backend = setUpTestBackend();

/** Every personal field of the customer contains "zinc". */
async function createCustomerWithSale() {
  const { device, item, owner } = await createShopWithRegister(backend);
  const customerId = await owner.addCustomer({ name: 'Le Zinc', email: 'zinc@example.com' });
  await device.sync();
  attachCustomer(device.runtime, customerId);
  await sellItem(device, item);

  async function deleteOnOtherDevice() {
    await editOnServer(owner, 'customer', customerId, { deleted: true });
    await device.sync();
  }
  return { device, owner, customerId, deleteOnOtherDevice };
}

function findPersonalData(device) {
  return [...device.values].filter(([, value]) => /zinc/i.test(value));
}

describe('the deletion of a customer', () => {
  it('hides the customer at once, and leaves nothing in storage after a sync', async () => {
    const { device, customerId } = await createCustomerWithSale();
    await editCustomer(device.runtime, customerId, { notes: 'Behind Le Zinc' });

    await deleteCustomer(device.runtime, customerId);
    expect(getCustomers(device).size).toBe(0);
    await device.sync();

    expect(findPersonalData(device)).toEqual([]);
  });

  it('erases the records that wait for an owner, and keeps the sale', async () => {
    const { device, owner, customerId, deleteOnOtherDevice } = await createCustomerWithSale();
    await editCustomer(device.runtime, customerId, { notes: 'Behind Le Zinc' });
    await recordPointsAdjustment(device.runtime, { customerId, delta: 10, reason: 'Opening of Le Zinc' });
    await switchMember(device, await owner.addMember('cashier'));
    await device.sync();
    expect(findPersonalData(device)).toHaveLength(3);

    await deleteOnOtherDevice();

    expect(findPersonalData(device)).toEqual([]);
    expect(await listServerNumbers(owner)).toEqual([1]);
  });

  it('erases a rejected receipt email to their address', async () => {
    const { device, deleteOnOtherDevice } = await createCustomerWithSale();
    const data = {
      id: createTestId(),
      saleId: createTestId(),
      email: 'zinc@example.com',
      language: 'en',
      isDuplicate: false,
    };
    await device.runtime.outbox.append({ type: 'receiptEmail', data });

    await deleteOnOtherDevice();

    expect(findPersonalData(device)).toEqual([]);
  });

  it('leaves nothing in a shard that was unreadable', async () => {
    const { device, deleteOnOtherDevice } = await createCustomerWithSale();
    const [key] = findStorageKeys(device, ':customers:');
    device.values.set(key.replace(/0$/, '7'), device.values.get(key).slice(0, -1));
    await device.restart();

    await deleteOnOtherDevice();

    expect(findPersonalData(device)).toEqual([]);
  });
});

it('loads the customers at the next sync after a failed read', async () => {
  const { device } = await createCustomerWithSale();
  await device.restart();
  device.canRead = false;
  await expect(device.runtime.customers.load()).rejects.toThrow();

  device.canRead = true;
  await device.sync();

  expect(getCustomers(device).size).toBe(1);
});
