import { z } from 'zod';

import { emailSchema } from '../common-schemas';
import { shortCodeSchema } from '../short-code';
import { displayNameSchema, userSchema } from './user-schemas';

/** Lifetime of a mailed link and its code. */
export const EMAIL_CHALLENGE_TTL_MINUTES = 15;

export const authOptionsSchema = z.object({ isAppleSignInEnabled: z.boolean(), supportEmail: z.string() });
export type AuthOptions = z.infer<typeof authOptionsSchema>;

export const magicLinkBodySchema = z.object({ email: emailSchema });

export const verifyCodeBodySchema = z.object({ email: emailSchema, verificationCode: shortCodeSchema });
export type VerifyCodeBody = z.infer<typeof verifyCodeBodySchema>;

export const verifySignInBodySchema = z.union([z.object({ token: z.string() }), verifyCodeBodySchema], {
  error: 'must have a token, or an email and a verificationCode',
});
export type VerifySignInBody = z.infer<typeof verifySignInBodySchema>;

export const appleNonceSchema = z.object({ nonce: z.string() });
export type AppleNonce = z.infer<typeof appleNonceSchema>;

export const appleSignInBodySchema = z.object({
  identityToken: z.string().min(1),
  authorizationCode: z.string().min(1),
  nonce: z.string().min(1),
  displayName: displayNameSchema.nullish(),
});
export type AppleSignInBody = z.infer<typeof appleSignInBodySchema>;

export const signInResultSchema = z.object({ sessionToken: z.string(), user: userSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;
