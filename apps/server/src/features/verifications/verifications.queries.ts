import type { PlaceExtent } from '@semt/domain';

import { executeStatement, queryOptionalRow, type Database } from '../../database/query';

/** Resolves to undefined for an unknown or archived place. */
export function findActivePlaceExtent(database: Database, placeId: string): Promise<PlaceExtent | undefined> {
  return queryOptionalRow<PlaceExtent>(
    database,
    `select lat, lng, radius_meters as "radiusMeters"
     from places
     where id = $1 and not is_archived`,
    [placeId],
  );
}

export async function findVerificationTime(
  database: Database,
  userId: string,
  placeId: string,
): Promise<string | undefined> {
  const row = await queryOptionalRow<{ verifiedAt: string }>(
    database,
    `select verified_at as "verifiedAt"
     from verifications
     where user_id = $1 and place_id = $2`,
    [userId, placeId],
  );
  return row?.verifiedAt;
}

export async function saveVerification(database: Database, userId: string, placeId: string, now: Date): Promise<void> {
  await executeStatement(
    database,
    `insert into verifications (user_id, place_id, verified_at)
     values ($1, $2, $3)
     on conflict (user_id, place_id) do update
     set verified_at = excluded.verified_at`,
    [userId, placeId, now],
  );
}
