import { subHours } from 'date-fns/subHours';

import type { Database } from '../../database/query';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { createSecretToken, hashSecretToken } from '../../secret-token';
import {
  deleteSessionsUnusedSince,
  findSessionUser,
  insertSession,
  updateSessionLastUse,
  type SessionUser,
} from './sessions.queries';

const SESSION_IDLE_TIMEOUT_HOURS = 180 * 24;

/** Returns the new session's bearer token. */
export async function createSession(database: Database, userId: string, now: Date): Promise<string> {
  const sessionToken = createSecretToken();
  await insertSession(database, userId, hashSecretToken(sessionToken), now);
  return sessionToken;
}

export async function authenticateSession({ pool, clock }: Dependencies, sessionToken: string): Promise<SessionUser> {
  const now = clock.now();
  const user = await findSessionUser(pool, hashSecretToken(sessionToken), subHours(now, SESSION_IDLE_TIMEOUT_HOURS));
  if (!user) {
    throw new ApiError('unauthenticated', 'sessionToken is unknown or has expired');
  }
  // Record use at most once an hour, so that reads do not become writes.
  if (new Date(user.sessionLastUsedAt) < subHours(now, 1)) {
    await updateSessionLastUse(pool, user.sessionId, now);
  }
  return user;
}

export function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  return deleteSessionsUnusedSince(database, subHours(now, SESSION_IDLE_TIMEOUT_HOURS));
}
