import type { Page, PlaceSummary } from '@semt/domain';

import { executeStatement, queryRows, type Database } from '../../database/query';
import {
  createPage,
  decodeCursor,
  instantCursorSchema,
  LATEST_INSTANT_CURSOR,
  PAGE_QUERY_LIMIT,
} from '../../http/paging';
import { createPlaceSummary, type StoredPlaceSummary } from '../places/place-columns';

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

export async function listUserPlaces(
  database: Database,
  { userId, relation }: Omit<UserPlace, 'placeId'>,
  cursor: string | undefined,
  now: Date,
): Promise<Page<PlaceSummary>> {
  const sortKey = decodeCursor(instantCursorSchema, cursor) ?? LATEST_INSTANT_CURSOR;
  const rows = await queryRows<{ summary: StoredPlaceSummary; createdAt: string }>(
    database,
    `select places.summary, user_places.created_at as "createdAt"
     from user_places
     join places on places.id = place_id
     where user_id = $1 and relation = $2 and (user_places.created_at, place_id) < ($3, $4)
     order by user_places.created_at desc, place_id desc
     limit ${PAGE_QUERY_LIMIT}`,
    [userId, relation, ...sortKey],
  );
  const { items, nextCursor } = createPage(rows, ({ createdAt, summary }) => [createdAt, summary.id]);
  return { items: items.map(({ summary }) => createPlaceSummary(summary, now)), nextCursor };
}
