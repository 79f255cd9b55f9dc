import type { PhotoCredit } from '@semt/domain';

import { executeStatement, queryRows, type Database } from '../../database/query';

export async function getPlaceIdsWithImportedPhoto(database: Database): Promise<Set<string>> {
  const rows = await queryRows<{ placeId: string }>(
    database,
    `select place_id as "placeId"
     from photos
     where place_id is not null and import_key is not null`,
  );
  return new Set(rows.map(({ placeId }) => placeId));
}

/** Returns false when the photo already has `credit`. */
export async function updatePhotoCredit(
  database: Database,
  placeId: string,
  importKey: string,
  credit: PhotoCredit,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `update photos
     set credit = $3
     where place_id = $1 and import_key = $2 and credit is distinct from $3`,
    [placeId, importKey, JSON.stringify(credit)],
  );
  return rowCount > 0;
}
