import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStorage } from '../services';

const EXTENSION = '.jpg';

/** The document directory, since the system may empty the cache directory while the shop is offline. */
function getDirectory(shopId: string): Directory {
  const directory = new Directory(Paths.document, 'photos', shopId);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export const nativePhotoStorage: PhotoStorage = {
  async listUris(shopId) {
    return new Map(
      getDirectory(shopId)
        .list()
        .map((file) => [file.name.replace(EXTENSION, ''), file.uri]),
    );
  },
  async write(shopId, { id, base64 }) {
    const file = new File(getDirectory(shopId), id + EXTENSION);
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },
  async remove(shopId, ids) {
    for (const id of ids) {
      const file = new File(getDirectory(shopId), id + EXTENSION);
      if (file.exists) file.delete();
    }
  },
};
