import type { Photo } from '@semt/domain';

import { executeStatement, queryOptionalRow, queryRows, type Database } from '../../database/query';

export async function hasImportedPhoto(database: Database, placeId: string, importKey: string): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    `select id
     from photos
     where place_id = $1 and import_key = $2`,
    [placeId, importKey],
  );
  return row !== undefined;
}

export async function attachPlacePhoto(
  database: Database,
  photoId: string,
  placeId: string,
  importKey?: string,
): Promise<void> {
  await executeStatement(
    database,
    `update photos
     set place_id = $2, import_key = $3, is_visible = true, expires_at = null
     where id = $1`,
    [photoId, placeId, importKey],
  );
}

export async function listVenuePhotos(database: Database, placeId: string): Promise<Photo[]> {
  const rows = await queryRows<{ photo: Photo }>(
    database,
    `select format_photo(photos) as photo
     from photos
     where place_id = $1 and source = 'venue' and is_visible
     order by sort_index`,
    [placeId],
  );
  return rows.map((row) => row.photo);
}
