import { authOptionsSchema, magicLinkBodySchema, signInResultSchema, verifySignInBodySchema } from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { deleteSession } from '../sessions/sessions.queries';
import { sendSignInMail, signInWithEmail } from './sign-in.service';

export const signInRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/auth/options',
    summary: 'Read whether Apple sign-in is configured, and the support address',
    access: 'public',
    response: authOptionsSchema,
    handle: async ({ dependencies: { appleClient, configuration } }) => ({
      isAppleSignInEnabled: appleClient !== undefined,
      supportEmail: configuration.supportEmail,
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/magic-link',
    summary: 'Mail a sign-in link and code',
    access: 'public',
    body: magicLinkBodySchema,
    status: 202,
    handle: ({ dependencies, body, locale, request: { ip = '' } }) =>
      sendSignInMail(dependencies, body.email, locale, ip),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a mailed token or code for a session, creating the account on first use',
    access: 'public',
    body: verifySignInBodySchema,
    response: signInResultSchema,
    handle: ({ dependencies, body, locale }) => signInWithEmail(dependencies, body, locale),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    summary: 'End this session',
    access: 'user',
    handle: ({ dependencies, user }) => deleteSession(dependencies.pool, user.sessionId),
  }),
];
