import { executeStatement, queryOptionalRow, queryRows, type Database } from '../../database/query';

export async function insertNonce(database: Database, nonceHash: Buffer, expiresAt: Date): Promise<void> {
  await executeStatement(
    database,
    `insert into apple_nonces (nonce_hash, expires_at)
     values ($1, $2)`,
    [nonceHash, expiresAt],
  );
}

/** Returns false for a nonce that is unknown, used or expired. */
export async function consumeNonce(database: Database, nonceHash: Buffer, now: Date): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `delete from apple_nonces
     where nonce_hash = $1 and expires_at > $2`,
    [nonceHash, now],
  );
  return rowCount > 0;
}

export async function deleteExpiredNonces(database: Database, now: Date): Promise<void> {
  await executeStatement(database, 'delete from apple_nonces where expires_at <= $1', [now]);
}

export async function findAppleUserId(database: Database, subject: string): Promise<string | undefined> {
  const row = await queryOptionalRow<{ userId: string }>(
    database,
    `select user_id as "userId"
     from apple_identities
     where subject = $1`,
    [subject],
  );
  return row?.userId;
}

export async function saveAppleIdentity(
  database: Database,
  { subject, userId, refreshToken }: { subject: string; userId: string; refreshToken: string },
): Promise<void> {
  await executeStatement(
    database,
    `insert into apple_identities (subject, user_id, refresh_token)
     values ($1, $2, $3)
     on conflict (subject) do update
     set refresh_token = excluded.refresh_token`,
    [subject, userId, refreshToken],
  );
}

export async function listAppleRefreshTokens(database: Database, userId: string): Promise<string[]> {
  const rows = await queryRows<{ refreshToken: string }>(
    database,
    `select refresh_token as "refreshToken"
     from apple_identities
     where user_id = $1`,
    [userId],
  );
  return rows.map(({ refreshToken }) => refreshToken);
}
