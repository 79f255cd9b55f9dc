import { executeStatement, queryOptionalRow, type Database } from '../../database/query';

const MAX_CODE_ATTEMPTS = 5;

export type ChallengePurpose = 'signIn' | 'accountDeletion';

interface EmailChallenge {
  email: string;
  purpose: ChallengePurpose;
  tokenHash: Buffer;
  codeHash: Buffer;
  expiresAt: Date;
}

export async function insertChallenge(database: Database, challenge: EmailChallenge): Promise<void> {
  await executeStatement(
    database,
    `insert into email_challenges (email, purpose, token_hash, code_hash, expires_at)
     values ($1, $2, $3, $4, $5)`,
    [challenge.email, challenge.purpose, challenge.tokenHash, challenge.codeHash, challenge.expiresAt],
  );
}

/**
 * Counts one attempt against every open code of the address, and returns the token hash of the challenge that matches.
 * The row locks keep parallel attempts within the limit; their fixed order prevents a deadlock.
 */
export async function recordCodeAttempt(
  database: Database,
  { email, purpose, codeHash }: Pick<EmailChallenge, 'email' | 'purpose' | 'codeHash'>,
  now: Date,
): Promise<Buffer | undefined> {
  const row = await queryOptionalRow<{ tokenHash: Buffer }>(
    database,
    `with attempted as (
       update email_challenges
       set attempt_count = attempt_count + 1
       where token_hash = any (array(
         select token_hash
         from email_challenges
         where email = $1 and purpose = $2 and expires_at > $4 and attempt_count < $5
         order by token_hash
         for update
       ))
       returning token_hash, code_hash
     )
     select token_hash as "tokenHash"
     from attempted
     where code_hash = $3`,
    [email, purpose, codeHash, now, MAX_CODE_ATTEMPTS],
  );
  return row?.tokenHash;
}

/** Deletes an unexpired challenge and returns its address. Of two parallel callers, only one receives it. */
export async function deleteOpenChallenge(
  database: Database,
  { purpose, tokenHash }: Pick<EmailChallenge, 'purpose' | 'tokenHash'>,
  now: Date,
): Promise<string | undefined> {
  const row = await queryOptionalRow<{ email: string }>(
    database,
    `delete from email_challenges
     where token_hash = $1 and purpose = $2 and expires_at > $3
     returning email`,
    [tokenHash, purpose, now],
  );
  return row?.email;
}

export async function deleteChallengesByEmail(database: Database, email: string): Promise<void> {
  await executeStatement(database, 'delete from email_challenges where email = $1', [email]);
}

export async function deleteExpiredChallenges(database: Database, now: Date): Promise<void> {
  await executeStatement(database, 'delete from email_challenges where expires_at <= $1', [now]);
}
