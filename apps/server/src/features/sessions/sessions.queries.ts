import type { Locale } from '@semt/domain';

import { executeStatement, queryOptionalRow, type Database } from '../../database/query';

export interface SessionUser {
  id: string;
  email: string;
  locale: Locale;
  sessionId: string;
  sessionLastUsedAt: string;
}

export async function insertSession(database: Database, userId: string, tokenHash: Buffer, now: Date): Promise<void> {
  await executeStatement(
    database,
    `insert into sessions (user_id, token_hash, last_used_at)
     values ($1, $2, $3)`,
    [userId, tokenHash, now],
  );
}

export function findSessionUser(
  database: Database,
  tokenHash: Buffer,
  usedSince: Date,
): Promise<SessionUser | undefined> {
  return queryOptionalRow<SessionUser>(
    database,
    `select users.id, users.email, users.locale, sessions.id as "sessionId", sessions.last_used_at as "sessionLastUsedAt"
     from sessions
     join users on users.id = sessions.user_id
     where sessions.token_hash = $1
       and sessions.last_used_at > $2`,
    [tokenHash, usedSince],
  );
}

export async function updateSessionLastUse(database: Database, sessionId: string, now: Date): Promise<void> {
  await executeStatement(
    database,
    `update sessions
     set last_used_at = $2
     where id = $1`,
    [sessionId, now],
  );
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await executeStatement(database, 'delete from sessions where id = $1', [sessionId]);
}

export async function deleteSessionsUnusedSince(database: Database, instant: Date): Promise<void> {
  await executeStatement(database, 'delete from sessions where last_used_at <= $1', [instant]);
}
