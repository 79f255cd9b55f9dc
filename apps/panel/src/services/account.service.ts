import {
  signInResultSchema,
  staffProfileSchema,
  type SignInResult,
  type StaffProfile,
  type VerifyCodeBody,
} from '@semt/domain';

import { requestJson, sendRequest } from '@/api/api-client';

export async function requestSignInMail(email: string): Promise<void> {
  await sendRequest('/auth/magic-link', { method: 'POST', json: { email } });
}

export function verifySignInCode(json: VerifyCodeBody): Promise<SignInResult> {
  return requestJson(signInResultSchema, '/auth/verify', { method: 'POST', json });
}

export async function deleteSession(): Promise<void> {
  await sendRequest('/auth/session', { method: 'DELETE' });
}

export function getProfile(): Promise<StaffProfile> {
  return requestJson(staffProfileSchema, '/staff/me');
}
