import { idSchema } from '@muselet/domain';
import type { CoreServices } from '../services';
import { createJsonStorage } from './jsonStorage';

const DEVICE_ID_KEY = 'device-id';

/**
 * The id is kept in both storages. They differ after a reinstall or a backup restored onto another device. The app
 * then becomes a new device, so that two installations never share receipt numbers.
 */
export async function loadDeviceId({ storage, secureStorage, createId }: CoreServices): Promise<string> {
  const jsonStorage = createJsonStorage(storage);
  const [storedId, secureId] = await Promise.all([
    jsonStorage.read(DEVICE_ID_KEY, idSchema),
    secureStorage.getItem(DEVICE_ID_KEY),
  ]);
  if (storedId !== null && storedId === secureId) return storedId;

  const deviceId = createId();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  await jsonStorage.write(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
