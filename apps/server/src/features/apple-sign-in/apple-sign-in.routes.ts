import { appleNonceSchema, appleSignInBodySchema, signInResultSchema } from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { createAppleNonce, signInWithApple } from './apple-sign-in.service';

export const appleSignInRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/apple/nonce',
    summary: 'Issue a single-use nonce for Apple sign-in',
    access: 'public',
    response: appleNonceSchema,
    handle: ({ dependencies, request: { ip = '' } }) => createAppleNonce(dependencies, ip),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/apple',
    summary: "Exchange Apple's credentials for a session, creating the account on first use",
    access: 'public',
    body: appleSignInBodySchema,
    response: signInResultSchema,
    handle: ({ dependencies, body, locale }) => signInWithApple(dependencies, body, locale),
  }),
];
