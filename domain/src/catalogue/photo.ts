import { z } from 'zod';
import { idSchema } from '../common/fields';

const PHOTO_PATH_PREFIX = '/photos/';
/** The device resizes a photo so that its longer side has this many pixels. */
export const PHOTO_SIZE_PIXELS = 640;
/** About 400 kB. */
const MAX_PHOTO_BASE64_LENGTH = 540_000;
/** The base64 of the first three bytes of every JPEG file. */
const JPEG_SIGNATURE = '/9j/';

export const photoSchema = z.object({
  id: idSchema,
  base64: z.base64().max(MAX_PHOTO_BASE64_LENGTH).startsWith(JPEG_SIGNATURE),
});
export type Photo = z.infer<typeof photoSchema>;

export function getPhotoUrl(photoId: string): string {
  return PHOTO_PATH_PREFIX + photoId;
}

/** Returns null if `imageUrl` is not a photo that the backend stores. */
export function getPhotoId(imageUrl: string | null): string | null {
  if (imageUrl === null || !imageUrl.startsWith(PHOTO_PATH_PREFIX)) return null;
  return idSchema.safeParse(imageUrl.slice(PHOTO_PATH_PREFIX.length)).data ?? null;
}
