import { MAX_DISLIKED_TAGS, type Locale, type UpdateUserBody, type User } from '@semt/domain';

import { executeStatement, queryOptionalRow, queryRow, type Database } from '../../database/query';
import { requireRecord } from '../../http/api-error';
import type { PlaceRelation } from '../user-places/user-places.queries';

export type Account = Pick<User, 'id' | 'email' | 'locale'>;

function selectPlaceIds(relation: PlaceRelation): string {
  return `to_json(array(
    select place_id
    from user_places
    where user_id = users.id and relation = '${relation}'
    order by created_at desc, place_id desc
  ))`;
}

const USER_COLUMNS = `
  id, email, display_name as "displayName", taste_tags as "tasteTags", disliked_tags as "dislikedTags", locale,
  notification_settings as "notificationSettings", created_at as "createdAt",
  ${selectPlaceIds('favourite')} as "favouritePlaceIds",
  ${selectPlaceIds('visited')} as "visitedPlaceIds",
  ${selectPlaceIds('disliked')} as "dislikedPlaceIds"`;

export async function getUser(database: Database, userId: string): Promise<User> {
  const user = await queryOptionalRow<User>(
    database,
    `select ${USER_COLUMNS}
     from users
     where id = $1`,
    [userId],
  );
  return requireRecord(user, 'userId', userId);
}

export function findAccountByEmail(database: Database, email: string): Promise<Account | undefined> {
  return queryOptionalRow<Account>(
    database,
    `select id, email, locale
     from users
     where email = $1`,
    [email],
  );
}

/** Returns the id of the address's user, new or existing. The no-op update makes an existing row return its id. */
export async function upsertUser(database: Database, email: string, locale: Locale, now: Date): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    `insert into users (email, locale, created_at)
     values ($1, $2, $3)
     on conflict (email) do update
     set locale = users.locale
     returning id`,
    [email, locale, now],
  );
  return id;
}

export async function updateUser(database: Database, userId: string, changes: UpdateUserBody): Promise<User> {
  const user = await queryOptionalRow<User>(
    database,
    `update users
     set display_name = coalesce($2, display_name),
         taste_tags = coalesce($3, taste_tags),
         locale = coalesce($4, locale),
         notification_settings = notification_settings || $5
     where id = $1
     returning ${USER_COLUMNS}`,
    [userId, changes.displayName, changes.tasteTags, changes.locale, changes.notificationSettings ?? {}],
  );
  return requireRecord(user, 'userId', userId);
}

export async function setDisplayNameIfEmpty(database: Database, userId: string, displayName: string): Promise<void> {
  await executeStatement(
    database,
    `update users
     set display_name = $2
     where id = $1 and display_name = ''`,
    [userId, displayName],
  );
}

/** Returns false, and changes nothing, when the user already has the maximum number of other disliked tags. */
export async function appendDislikedTag(database: Database, userId: string, tag: string): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `update users
     set disliked_tags = array_append(array_remove(disliked_tags, $2), $2)
     where id = $1 and cardinality(array_remove(disliked_tags, $2)) < $3`,
    [userId, tag, MAX_DISLIKED_TAGS],
  );
  return rowCount > 0;
}

export async function removeDislikedTag(database: Database, userId: string, tag: string): Promise<void> {
  await executeStatement(
    database,
    `update users
     set disliked_tags = array_remove(disliked_tags, $2)
     where id = $1`,
    [userId, tag],
  );
}
