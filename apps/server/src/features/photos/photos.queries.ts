import type { Photo, PhotoCredit } from '@semt/domain';

import { executeStatement, queryOptionalRow, queryRow, queryRows, type Database } from '../../database/query';

export interface PhotoOrigin {
  source: 'venue' | 'import' | 'review';
  userId?: string;
  credit?: PhotoCredit | null;
}

export async function insertPhoto(database: Database, origin: PhotoOrigin, expiresAt: Date): Promise<Photo> {
  const { photo } = await queryRow<{ photo: Photo }>(
    database,
    `insert into photos (source, user_id, credit, expires_at)
     values ($1, $2, $3, $4)
     returning format_photo(photos) as photo`,
    [origin.source, origin.userId, origin.credit, expiresAt],
  );
  return photo;
}

/** Detaches the photos whose `column` equals `id`, makes their files due for deletion, and returns their ids. */
export async function discardPhotos(
  database: Database,
  column: 'id' | 'review_id' | 'user_id',
  id: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `update photos
     set user_id = null, place_id = null, review_id = null, is_visible = false, expires_at = 'epoch'
     where ${column} = $1
     returning id`,
    [id],
  );
  return rows.map((row) => row.id);
}

export async function isPhotoOfUser(database: Database, photoId: string, userId: string): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    `select id
     from photos
     where id = $1 and user_id = $2`,
    [photoId, userId],
  );
  return row !== undefined;
}

/** Returns false for a photo that is unknown, due for deletion, or hidden with another `accessKey`. */
export async function isPhotoAccessible(
  database: Database,
  photoId: string,
  accessKey: string | undefined,
  now: Date,
): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    `select id
     from photos
     where id = $1
       and (access_key is null or access_key = $2)
       and (expires_at is null or expires_at > $3)`,
    [photoId, accessKey, now],
  );
  return row !== undefined;
}

/** Returns the ids of expired photos. Clearing the uploader stops a concurrent request from attaching one. */
export async function claimExpiredPhotos(database: Database, now: Date, limit: number): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `update photos
     set user_id = null
     where id = any(array(
       select id
       from photos
       where expires_at <= $1
       order by expires_at
       limit $2
       for update skip locked
     ))
     returning id`,
    [now, limit],
  );
  return rows.map((row) => row.id);
}

export async function deletePhotoRow(database: Database, photoId: string): Promise<void> {
  await executeStatement(database, 'delete from photos where id = $1', [photoId]);
}
