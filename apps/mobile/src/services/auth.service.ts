import {
  appleNonceSchema,
  authOptionsSchema,
  signInResultSchema,
  type AppleSignInBody,
  type AuthOptions,
  type SignInResult,
  type VerifySignInBody,
} from '@semt/domain';

import { httpClient } from '@/lib/api/http-client';

export async function getAuthOptions(): Promise<AuthOptions> {
  const { data } = await httpClient.get('/auth/options');
  return authOptionsSchema.parse(data);
}

export async function requestSignInMail(email: string): Promise<void> {
  await httpClient.post('/auth/magic-link', { email });
}

export async function verifySignIn(body: VerifySignInBody): Promise<SignInResult> {
  const { data } = await httpClient.post('/auth/verify', body);
  return signInResultSchema.parse(data);
}

export async function createAppleNonce(): Promise<string> {
  const { data } = await httpClient.post('/auth/apple/nonce');
  return appleNonceSchema.parse(data).nonce;
}

export async function exchangeAppleCredential(body: AppleSignInBody): Promise<SignInResult> {
  const { data } = await httpClient.post('/auth/apple', body);
  return signInResultSchema.parse(data);
}

export async function deleteSession(): Promise<void> {
  await httpClient.delete('/auth/session');
}
