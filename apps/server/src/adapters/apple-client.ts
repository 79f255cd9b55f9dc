import type { KeyObject } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

const APPLE_ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 5_000;
const CLIENT_SECRET_TTL_MINUTES = 5;

/** Every other error from `jwtVerify` means that Apple's keys could not be loaded. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

interface IdentityClaims {
  sub: string;
  nonce: string;
  email?: string;
  email_verified?: boolean | 'true' | 'false';
}

export interface AppleIdentity {
  subject: string;
  nonce: string;
  verifiedEmail: string | undefined;
}

export interface AppleSettings {
  teamId: string;
  bundleId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** The user's token or code is invalid. Any other error is an outage or a wrong setting. */
export class AppleCredentialError extends Error {}

class AppleResponseError extends Error {
  constructor(readonly code: string) {
    super(`Apple answered with code=${code}`);
  }
}

/** The server's side of Sign in with Apple. */
export class AppleClient {
  private readonly getPublicKey: JWTVerifyGetKey;

  constructor(
    private readonly settings: AppleSettings,
    private readonly baseUrl: string = APPLE_ISSUER,
  ) {
    this.getPublicKey = createRemoteJWKSet(new URL('/auth/keys', baseUrl), { timeoutDuration: TIMEOUT_MS });
  }

  async verifyIdentityToken(identityToken: string, now: Date): Promise<AppleIdentity> {
    const { payload } = await jwtVerify<IdentityClaims>(identityToken, this.getPublicKey, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: this.settings.bundleId,
      requiredClaims: ['sub', 'exp', 'nonce'],
      currentDate: now,
    }).catch((error: Error) => {
      const isInvalidToken = INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass);
      throw isInvalidToken ? new AppleCredentialError(`identityToken is invalid: ${error.message}`) : error;
    });

    const isEmailVerified = String(payload.email_verified) === 'true';
    return { subject: payload.sub, nonce: payload.nonce, verifiedEmail: isEmailVerified ? payload.email : undefined };
  }

  async exchangeAuthorizationCode(code: string, now: Date): Promise<{ subject?: string; refreshToken: string }> {
    const responseText = await this.postForm('/auth/token', { grant_type: 'authorization_code', code }, now);
    const tokens = tokenResponseSchema.parse(JSON.parse(responseText));
    return { subject: decodeJwt(tokens.id_token).sub, refreshToken: tokens.refresh_token };
  }

  async revokeRefreshToken(token: string, now: Date): Promise<void> {
    await this.postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' }, now);
  }

  private async postForm(path: string, fields: Record<string, string>, now: Date): Promise<string> {
    const credentials = { client_id: this.settings.bundleId, client_secret: await this.signClientSecret(now) };
    const response = await fetch(new URL(path, this.baseUrl), {
      method: 'POST',
      body: new URLSearchParams({ ...credentials, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const responseText = await response.text();
    if (response.ok) {
      return responseText;
    }
    if (response.status !== 400) {
      throw new AppleResponseError(`http_${response.status}`);
    }
    const { error } = errorResponseSchema.parse(JSON.parse(responseText));
    throw error === 'invalid_grant'
      ? new AppleCredentialError('authorizationCode is unknown, used or expired')
      : new AppleResponseError(error);
  }

  private signClientSecret(now: Date): Promise<string> {
    const { teamId, bundleId, keyId, privateKey } = this.settings;
    return new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(now)
      .setExpirationTime(addMinutes(now, CLIENT_SECRET_TTL_MINUTES))
      .sign(privateKey);
  }
}
