import { getPhotoId, getPhotoUrl, hasErrorCode, photoSchema, type Photo } from '@muselet/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ignoreError } from '../services/appError';
import type { CoreServices } from '../services/services';
import { throwStorageError } from '../services/storage/jsonStorage';
import type { Outbox } from '../services/sync/outbox';
import type { Catalogue } from './catalogue';

/** The device's copy of every item photo, so that they show offline. */
export interface Photos {
  store: StoreApi<{ urisById: ReadonlyMap<string, string> }>;
  /** Stores a new photo, queues its upload, and returns its `imageUrl`. */
  addPhoto(base64: string): Promise<string>;
  /** Downloads the photos that the catalogue uses and the device lacks. Does nothing while a download runs. */
  downloadMissing(): Promise<void>;
}

interface PhotosDependencies extends Pick<CoreServices, 'api' | 'photoStorage' | 'createId'> {
  shopId: string;
  outbox: Outbox;
  catalogue: Catalogue;
}

export function createPhotos({
  api,
  photoStorage,
  createId,
  shopId,
  outbox,
  catalogue,
}: PhotosDependencies): Photos {
  const store = createStore<{ urisById: ReadonlyMap<string, string> }>(() => ({ urisById: new Map() }));
  const unavailableIds = new Set<string>();
  const listUsedIds = (): string[] =>
    catalogue.store.getState().listings.flatMap(({ imageUrl }) => getPhotoId(imageUrl) ?? []);
  let isDownloading = false;

  function addUris(uris: Iterable<readonly [string, string]>): void {
    store.setState(({ urisById }) => ({ urisById: new Map([...urisById, ...uris]) }));
  }

  async function writePhoto(photo: Photo): Promise<void> {
    addUris([[photo.id, await photoStorage.write(shopId, photo).catch(throwStorageError)]]);
  }

  /** Also deletes the files that no item uses any more. */
  async function loadStoredPhotos(): Promise<void> {
    const storedUris = await photoStorage.listUris(shopId);
    const usedIds = new Set(listUsedIds());
    addUris([...storedUris].filter(([id]) => usedIds.has(id)));
    await photoStorage.remove(
      shopId,
      [...storedUris.keys()].filter((id) => !usedIds.has(id)),
    );
  }

  async function downloadPhoto(id: string): Promise<void> {
    try {
      await writePhoto(await api.request('getPhoto', { id }));
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
      unavailableIds.add(id);
    }
  }

  const loading = loadStoredPhotos().catch(ignoreError);
  return {
    store,
    async addPhoto(base64) {
      const photo = photoSchema.parse({ id: createId(), base64 });
      await writePhoto(photo);
      await outbox.append({ type: 'photo', data: photo });
      return getPhotoUrl(photo.id);
    },
    async downloadMissing() {
      if (isDownloading) return;
      isDownloading = true;
      try {
        await loading;
        for (const id of listUsedIds())
          if (!store.getState().urisById.has(id) && !unavailableIds.has(id)) await downloadPhoto(id);
      } finally {
        isDownloading = false;
      }
    },
  };
}
