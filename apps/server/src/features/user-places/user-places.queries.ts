import { executeStatement, type Database } from '../../database/query';

export type PlaceRelation = 'favourite' | 'visited' | 'disliked';

interface UserPlace {
  userId: string;
  relation: PlaceRelation;
  placeId: string;
}

/** Does nothing when the mark exists. */
export async function insertUserPlace(
  database: Database,
  { userId, relation, placeId }: UserPlace,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `insert into user_places (user_id, relation, place_id, created_at)
     values ($1, $2, $3, $4)
     on conflict do nothing`,
    [userId, relation, placeId, now],
  );
}

export async function deleteUserPlace(database: Database, { userId, relation, placeId }: UserPlace): Promise<void> {
  await executeStatement(
    database,
    `delete from user_places
     where user_id = $1 and relation = $2 and place_id = $3`,
    [userId, relation, placeId],
  );
}
