import { PHOTO_SIZE_PIXELS } from '@muselet/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { AppError } from '../appError';
import type { PhotoSource } from '../services';

const JPEG_QUALITY = 0.7;

/** Up to Android 9, the camera also asks for the storage permission when it opens. */
function throwPickerError(error: { code?: string }): never {
  throw error.code === 'ERR_USER_REJECTED_PERMISSIONS'
    ? new AppError('camera_denied', { cause: error })
    : error;
}

/** The system's photo picker needs no permission. The camera does. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    throw new AppError('camera_denied');
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const [asset] = (await launchPicker({ mediaTypes: ['images'] }).catch(throwPickerError)).assets ?? [];
  if (asset === undefined) return null;

  const size = asset.width > asset.height ? { width: PHOTO_SIZE_PIXELS } : { height: PHOTO_SIZE_PIXELS };
  const image = await ImageManipulator.manipulate(asset.uri).resize(size).renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  return base64 ?? null;
}
