import { emailSchema, type AppleNonce, type AppleSignInBody, type Locale, type SignInResult } from '@semt/domain';
import { addMinutes } from 'date-fns/addMinutes';
import type { PoolClient } from 'pg';

import { AppleCredentialError, type AppleClient, type AppleIdentity } from '../../adapters/apple-client';
import { runInTransaction } from '../../database/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { queueDelivery } from '../../jobs/delivery';
import { createSecretToken, hashSecretToken } from '../../secret-token';
import { consumeRateLimit } from '../rate-limits/rate-limits.service';
import { completeSignIn } from '../sign-in/sign-in.service';
import { setDisplayNameIfEmpty, upsertUser } from '../users/users.queries';
import {
  consumeNonce,
  findAppleUserId,
  insertNonce,
  listAppleRefreshTokens,
  saveAppleIdentity,
} from './apple-sign-in.queries';

const NONCE_TTL_MINUTES = 15;

/** Answers 422 for an invalid credential, and 503 for any other failure of `operation`. */
async function callApple<Result>(
  { appleClient, logger }: Dependencies,
  operation: (appleClient: AppleClient) => Promise<Result>,
): Promise<Result> {
  if (!appleClient) {
    throw new ApiError('not_found', 'Apple sign-in is not configured on this server');
  }
  try {
    return await operation(appleClient);
  } catch (error) {
    if (error instanceof AppleCredentialError) {
      throw new ApiError('apple_token_invalid', error.message);
    }
    logger.error({ error }, 'Request to Apple failed');
    throw new ApiError('service_unavailable', "The request to Apple's sign-in service failed");
  }
}

async function verifyCredentials(
  dependencies: Dependencies,
  { identityToken, authorizationCode, nonce }: AppleSignInBody,
  now: Date,
): Promise<{ identity: AppleIdentity; refreshToken: string }> {
  const identity = await callApple(dependencies, (apple) => apple.verifyIdentityToken(identityToken, now));
  if (identity.nonce !== nonce || !(await consumeNonce(dependencies.pool, hashSecretToken(nonce), now))) {
    throw new ApiError('apple_token_invalid', 'nonce is unknown, used, expired or not the one in identityToken');
  }

  const grant = await callApple(dependencies, (apple) => apple.exchangeAuthorizationCode(authorizationCode, now));
  if (grant.subject !== identity.subject) {
    throw new ApiError('apple_token_invalid', 'authorizationCode and identityToken have different subjects');
  }
  return { identity, refreshToken: grant.refreshToken };
}

async function resolveUserId(client: PoolClient, identity: AppleIdentity, locale: Locale, now: Date): Promise<string> {
  const linkedUserId = await findAppleUserId(client, identity.subject);
  if (linkedUserId) {
    return linkedUserId;
  }
  // An address gives access to its existing account and its roles, so only a verified one is accepted.
  const email = emailSchema.safeParse(identity.verifiedEmail).data;
  if (!email) {
    throw new ApiError('apple_token_invalid', 'identityToken has no verified email, which a first sign-in requires');
  }
  return upsertUser(client, email, locale, now);
}

export async function createAppleNonce({ pool, clock }: Dependencies, ipAddress: string): Promise<AppleNonce> {
  const now = clock.now();
  await consumeRateLimit(pool, 'appleNoncesPerIpAddress', ipAddress, now);

  const nonce = createSecretToken();
  await insertNonce(pool, hashSecretToken(nonce), addMinutes(now, NONCE_TTL_MINUTES));
  return { nonce };
}

export async function signInWithApple(
  dependencies: Dependencies,
  body: AppleSignInBody,
  locale: Locale,
): Promise<SignInResult> {
  const now = dependencies.clock.now();
  const { identity, refreshToken } = await verifyCredentials(dependencies, body, now);

  return runInTransaction(dependencies.pool, async (client) => {
    const userId = await resolveUserId(client, identity, locale, now);
    if (body.displayName) {
      await setDisplayNameIfEmpty(client, userId, body.displayName);
    }
    await saveAppleIdentity(client, { subject: identity.subject, userId, refreshToken });
    return completeSignIn(client, userId, now);
  });
}

/** Uses the job queue, so that an outage at Apple neither fails an account's deletion nor loses its revocation. */
export async function queueAppleRevocations(
  { jobQueue }: Dependencies,
  client: PoolClient,
  userId: string,
): Promise<void> {
  for (const refreshToken of await listAppleRefreshTokens(client, userId)) {
    await queueDelivery(jobQueue, client, { queue: 'apple-revocation', recipient: refreshToken, message: null });
  }
}
