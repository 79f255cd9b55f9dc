import {
  appleSignInBodySchema,
  dislikedTagSchema,
  magicLinkBodySchema,
  updateUserBodySchema,
  verifySignInBodySchema,
  type AuthOptions,
  type SignInResult,
} from '@semt/domain';
import { parseInput } from '@semt/server/http/validation';
import { Router } from 'express';

import type { FakeData } from '../fake-data';
import { requireSession, selectPage } from '../requests';
import { getPlace } from './places';

const SIGN_IN_SCHEMAS = { '/auth/verify': verifySignInBodySchema, '/auth/apple': appleSignInBodySchema };
const PLACE_LIST_FIELDS = {
  favourites: 'favouritePlaceIds',
  visited: 'visitedPlaceIds',
  'disliked-places': 'dislikedPlaceIds',
} as const;

/** Any well-formed token or code signs in as `data.user`. */
function createSignInRouter(data: FakeData): Router {
  const router = Router();
  router.get('/auth/options', (_request, response) => {
    response.json({ isAppleSignInEnabled: true, supportEmail: 'destek@semt.test' } satisfies AuthOptions);
  });
  router.post('/auth/magic-link', (request, response) => {
    parseInput(magicLinkBodySchema, request.body, 'body');
    response.status(202).end();
  });
  router.post('/auth/apple/nonce', (_request, response) => response.json({ nonce: 'fake-nonce' }));
  for (const [path, bodySchema] of Object.entries(SIGN_IN_SCHEMAS)) {
    router.post(path, (request, response) => {
      parseInput<unknown>(bodySchema, request.body, 'body');
      response.json({ sessionToken: 'fake-session-token', user: data.user } satisfies SignInResult);
    });
  }
  router.delete('/auth/session', requireSession, (_request, response) => response.sendStatus(204));
  return router;
}

function createPlaceListRouter(data: FakeData): Router {
  const router = Router();
  for (const [listName, field] of Object.entries(PLACE_LIST_FIELDS)) {
    router.get(`/me/${listName}`, (request, response) => {
      const places = data.user[field].map((placeId) => getPlace(data, placeId));
      response.json(selectPage(places, request));
    });
    router.put(`/me/${listName}/:placeId`, (request, response) => {
      data.user[field] = [...new Set([getPlace(data, request.params.placeId).id, ...data.user[field]])];
      response.sendStatus(204);
    });
    router.delete(`/me/${listName}/:placeId`, (request, response) => {
      data.user[field] = data.user[field].filter((placeId) => placeId !== request.params.placeId);
      response.sendStatus(204);
    });
  }
  return router;
}

export function createAccountsRouter(data: FakeData): Router {
  const router = Router();
  router.use('/me', requireSession);
  router.use(createSignInRouter(data), createPlaceListRouter(data));
  router.get('/me', (_request, response) => response.json(data.user));
  router.patch('/me', (request, response) => {
    const changes = parseInput(updateUserBodySchema, request.body, 'body');
    const notificationSettings = { ...data.user.notificationSettings, ...changes.notificationSettings };
    response.json(Object.assign(data.user, changes, { notificationSettings }));
  });
  router.delete('/me', (_request, response) => response.sendStatus(204));
  router.put('/me/disliked-tags/:tag', (request, response) => {
    const tag = parseInput(dislikedTagSchema, request.params.tag, 'params');
    data.user.dislikedTags = [...new Set([...data.user.dislikedTags, tag])];
    response.sendStatus(204);
  });
  router.delete('/me/disliked-tags/:tag', (request, response) => {
    data.user.dislikedTags = data.user.dislikedTags.filter((tag) => tag !== request.params.tag);
    response.sendStatus(204);
  });
  return router;
}
