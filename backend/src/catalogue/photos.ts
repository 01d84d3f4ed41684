import { addMilliseconds, getPhotoUrl, type Photo } from '@muselet/domain';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { RecordOrigin } from '../sync/applyRecords';

/** A photo arrives just before the item edit that uses it, and an edit can be undone. */
const UNUSED_PHOTO_RETENTION_MS = 30 * 24 * 60 * 60_000;

export async function insertPhotos(
  db: Database,
  { shopId, clock }: RecordOrigin,
  photos: readonly Photo[],
): Promise<void> {
  if (photos.length === 0) return;
  const createdAt = clock.now().toISOString();
  await db
    .insertInto('photos')
    .values(
      photos.map(({ id, base64 }) => ({ shopId, id, content: Buffer.from(base64, 'base64'), createdAt })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteUnusedPhotos({ db, clock }: ServerContext): Promise<void> {
  await sql`
    delete from photos
    where created_at < ${addMilliseconds(clock.now().toISOString(), -UNUSED_PHOTO_RETENTION_MS)}
      and not exists (select from items where shop_id = photos.shop_id and image_url = ${getPhotoUrl('')} || photos.id)
  `.execute(db);
}
