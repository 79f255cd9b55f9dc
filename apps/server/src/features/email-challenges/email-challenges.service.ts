import { EMAIL_CHALLENGE_TTL_MINUTES, type VerifyCodeBody } from '@semt/domain';
import { addMinutes } from 'date-fns/addMinutes';
import type { PoolClient } from 'pg';

import { runInTransaction } from '../../database/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { composeMail, type MailContent } from '../../mail/mail-layout';
import { createSecretToken, hashSecretToken } from '../../secret-token';
import { createShortCode } from '../../short-code';
import { consumeRateLimit } from '../rate-limits/rate-limits.service';
import {
  deleteOpenChallenge,
  insertChallenge,
  recordCodeAttempt,
  type ChallengePurpose,
} from './email-challenges.queries';

export interface ChallengeSecrets {
  token: string;
  code: string;
}

interface ChallengeRequest {
  purpose: ChallengePurpose;
  email: string;
  ipAddress: string;
  createMailContent(secrets: ChallengeSecrets): MailContent;
}

/** Sends the mail within the request, because a job queue would store its secrets. Earlier challenges stay valid. */
export async function sendChallenge(
  { pool, clock, mailer, logger }: Dependencies,
  { purpose, email, ipAddress, createMailContent }: ChallengeRequest,
): Promise<void> {
  const now = clock.now();
  await consumeRateLimit(pool, 'signInMailsPerIpAddress', ipAddress, now);
  await consumeRateLimit(pool, 'signInMailsPerAddress', email, now);

  const secrets = { token: createSecretToken(), code: createShortCode() };
  await insertChallenge(pool, {
    email,
    purpose,
    tokenHash: hashSecretToken(secrets.token),
    codeHash: hashSecretToken(secrets.code),
    expiresAt: addMinutes(now, EMAIL_CHALLENGE_TTL_MINUTES),
  });

  try {
    await mailer.sendMail(composeMail(email, createMailContent(secrets)));
  } catch (error) {
    logger.error({ error, purpose }, 'Sending mail failed');
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message');
  }
}

/** Consumes the challenge of a link's `token` and runs `operation`, in one transaction. */
export function consumeChallengeToken<Result>(
  { pool, clock }: Dependencies,
  { purpose, token }: { purpose: ChallengePurpose; token: string },
  operation: (client: PoolClient, email: string) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (client) => {
    const email = await deleteOpenChallenge(client, { purpose, tokenHash: hashSecretToken(token) }, clock.now());
    if (!email) {
      throw new ApiError('sign_in_link_invalid', 'token is unknown, used or expired');
    }
    return operation(client, email);
  });
}

/** Consumes the challenge of a typed `verificationCode` and runs `operation`, in one transaction. */
export async function consumeChallengeCode<Result>(
  { pool, clock }: Dependencies,
  { purpose, email, verificationCode }: VerifyCodeBody & { purpose: ChallengePurpose },
  operation: (client: PoolClient, email: string) => Promise<Result>,
): Promise<Result> {
  const now = clock.now();
  // The attempt commits before the transaction, so that a refusal cannot roll it back.
  const tokenHash = await recordCodeAttempt(pool, { email, purpose, codeHash: hashSecretToken(verificationCode) }, now);

  return runInTransaction(pool, async (client) => {
    if (!tokenHash || !(await deleteOpenChallenge(client, { purpose, tokenHash }, now))) {
      throw new ApiError('sign_in_code_invalid', 'verificationCode is wrong, used, expired or past its attempt limit');
    }
    return operation(client, email);
  });
}
