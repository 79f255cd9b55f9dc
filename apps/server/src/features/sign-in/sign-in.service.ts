import type { Locale, SignInResult, VerifySignInBody } from '@semt/domain';
import type { PoolClient } from 'pg';

import type { Dependencies } from '../../dependencies';
import {
  consumeChallengeCode,
  consumeChallengeToken,
  sendChallenge,
} from '../email-challenges/email-challenges.service';
import { createSession } from '../sessions/sessions.service';
import { findAccountByEmail, getUser, upsertUser } from '../users/users.queries';
import { createSignInMail } from './sign-in-mail';

export async function sendSignInMail(
  dependencies: Dependencies,
  email: string,
  requestLocale: Locale,
  ipAddress: string,
): Promise<void> {
  const { pool, configuration } = dependencies;
  const account = await findAccountByEmail(pool, email);
  const locale = account?.locale ?? requestLocale;
  await sendChallenge(dependencies, {
    purpose: 'signIn',
    email,
    ipAddress,
    createMailContent: (secrets) => createSignInMail(locale, configuration.publicUrl, secrets),
  });
}

export async function completeSignIn(client: PoolClient, userId: string, now: Date): Promise<SignInResult> {
  return { sessionToken: await createSession(client, userId, now), user: await getUser(client, userId) };
}

export function signInWithEmail(
  dependencies: Dependencies,
  body: VerifySignInBody,
  locale: Locale,
): Promise<SignInResult> {
  async function signInUser(client: PoolClient, email: string): Promise<SignInResult> {
    const now = dependencies.clock.now();
    const userId = await upsertUser(client, email, locale, now);
    return completeSignIn(client, userId, now);
  }

  return 'token' in body
    ? consumeChallengeToken(dependencies, { purpose: 'signIn', ...body }, signInUser)
    : consumeChallengeCode(dependencies, { purpose: 'signIn', ...body }, signInUser);
}
