import { assertImportSize } from '@muselet/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '../services';

/** Any type can be picked, since Android's providers label CSV files in many ways. The backend checks the content. */
export async function pickSpreadsheet(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (asset === undefined) return null;
  const file = new File(asset.uri);
  try {
    assertImportSize(file.size);
    return { name: asset.name, base64: await file.base64() };
  } finally {
    // The copy may hold customers' personal data.
    file.delete();
  }
}
