import type { Locale, PushPlatform } from '@semt/domain';

import { executeStatement, queryOptionalRow, queryRows, type Database } from '../../database/query';

interface PushRecipient {
  registrationId: string;
  platform: PushPlatform;
  locale: Locale;
}

export async function savePushToken(
  database: Database,
  sessionId: string,
  token: string,
  platform: PushPlatform,
): Promise<void> {
  await executeStatement(
    database,
    `insert into push_tokens (session_id, token, platform)
     values ($1, $2, $3)
     on conflict (token) do update
     set registration_id = excluded.registration_id, session_id = excluded.session_id, platform = excluded.platform
     where (push_tokens.session_id, push_tokens.platform) <> (excluded.session_id, excluded.platform)`,
    [sessionId, token, platform],
  );
}

export async function deleteOldestPushTokens(database: Database, sessionId: string, keptCount: number): Promise<void> {
  await executeStatement(
    database,
    `delete from push_tokens
     where registration_id in (
       select registration_id
       from push_tokens
       where session_id = $1
       order by registration_id desc
       offset $2
     )`,
    [sessionId, keptCount],
  );
}

export async function deleteUserPushToken(database: Database, userId: string, token: string): Promise<void> {
  await executeStatement(
    database,
    `delete from push_tokens
     using sessions
     where sessions.id = push_tokens.session_id and sessions.user_id = $1 and push_tokens.token = $2`,
    [userId, token],
  );
}

export async function deletePushRegistration(database: Database, registrationId: string): Promise<void> {
  await executeStatement(database, 'delete from push_tokens where registration_id = $1', [registrationId]);
}

export function findPushToken(
  database: Database,
  registrationId: string,
): Promise<{ token: string; platform: PushPlatform } | undefined> {
  return queryOptionalRow(
    database,
    `select token, platform
     from push_tokens
     where registration_id = $1`,
    [registrationId],
  );
}

/** Returns the user's devices, or none when the user has switched `setting` off. */
export function listPushRecipients(database: Database, userId: string, setting: string): Promise<PushRecipient[]> {
  return queryRows<PushRecipient>(
    database,
    `select push_tokens.registration_id::text as "registrationId", push_tokens.platform, users.locale
     from users
     join sessions on sessions.user_id = users.id
     join push_tokens on push_tokens.session_id = sessions.id
     where users.id = $1
       and (users.notification_settings ->> $2)::boolean`,
    [userId, setting],
  );
}
