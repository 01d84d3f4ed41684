import { getPhotoUrl } from '@muselet/domain';
import { createTestId } from '@muselet/domain/testing';
import { createMemoryServices } from '@muselet/dev/memoryServices';
import { expect, it } from 'vitest';
import { setUpTestBackend } from '../../../backend/test/testBackend';
import { createShopWithRegister, getEntries, startDevice, waitUntil } from '../../test/deviceFixtures';
import { editItem } from './itemEditing';

const BASE64 = '/9j/AAAA';
const URI = `data:image/jpeg;base64,${BASE64}`;
const backend = setUpTestBackend();

const getUris = (device) => [...device.runtime.photos.store.getState().urisById.values()];

async function createUnsentPhoto() {
  const { photoStorage } = createMemoryServices(backend.api);
  const { device, item, owner } = await createShopWithRegister(backend, { photoStorage });
  await editItem(device.runtime, item.id, { imageUrl: await device.runtime.photos.addPhoto(BASE64) });
  const countFiles = async () => (await photoStorage.listUris(owner.shop.id)).size;
  return { device, item, owner, photoStorage, countFiles };
}

it('shows an unsent photo after a restart', async () => {
  const { device } = await createUnsentPhoto();

  await device.restart();
  await device.waitForWrites();

  expect(getUris(device)).toEqual([URI]);
});

it('uploads a photo, which another device downloads although an earlier one is missing', async () => {
  const { device, owner } = await createUnsentPhoto();
  await owner.addItem({ name: 'Chablis', imageUrl: getPhotoUrl(createTestId()) });
  await device.sync();

  const otherDevice = await startDevice(owner);
  await otherDevice.sync();
  await waitUntil(() => getUris(otherDevice).length > 0);

  expect(getUris(otherDevice)).toEqual([URI]);
  expect(getEntries(device)).toEqual([]);
});

it('deletes at start-up a file that no item uses', async () => {
  const { device, item, countFiles } = await createUnsentPhoto();
  await editItem(device.runtime, item.id, { imageUrl: null });

  await device.restart();
  await device.waitForWrites();

  expect(await countFiles()).toBe(0);
});

it('deletes the files when the member is removed', async () => {
  const { device, owner, countFiles } = await createUnsentPhoto();
  await (await owner.addMember('owner')).request('removeMember', { id: owner.member.id });

  await device.session.refreshMemberships();

  expect(await countFiles()).toBe(0);
});

it('says that storage failed when a file cannot be written', async () => {
  const { device, photoStorage } = await createUnsentPhoto();
  photoStorage.write = () => Promise.reject(new Error('ENOSPC'));

  await expect(device.runtime.photos.addPhoto(BASE64)).rejects.toMatchObject({ code: 'storage_failed' });
});
