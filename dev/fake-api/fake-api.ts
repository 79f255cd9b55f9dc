import { createErrorHandler, handleUnknownRoute } from '@semt/server/http/error-handler';
import express, { type Express } from 'express';
import { pino } from 'pino';

import { allowBrowserPreview } from '../server/browser-preview-cors';
import { createDateHeader } from '../server/date-header';
import type { FakeData } from './fake-data';
import { createAccountsRouter } from './features/accounts';
import { createAssistantRouter } from './features/assistant';
import { createCampaignsRouter } from './features/campaigns';
import { createCodesRouter } from './features/codes';
import { createHomeRouter } from './features/home';
import { createPhotosRouter } from './features/photos';
import { createPlacesRouter } from './features/places';
import { createReservationsRouter } from './features/reservations';
import { createBlockedUsersRouter, createReviewsRouter } from './features/reviews';
import { createRewardsRouter } from './features/rewards';
import { createRoutesRouter } from './features/routes';

/** The explorer's endpoints over the arrays in `data`. */
export function createFakeApi(data: FakeData): Express {
  const app = express();
  app.set('etag', false);
  app.use(allowBrowserPreview, createDateHeader(data.clock), express.json());
  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.get('/reachability', (_request, response) => response.sendStatus(204));

  app.use(createAccountsRouter(data));
  app.use(createCampaignsRouter(data));
  app.use(createCodesRouter(data));
  app.use(createAssistantRouter(data));
  app.use(createRoutesRouter(data));
  app.use(createHomeRouter(data));
  app.use(createPlacesRouter(data));
  app.use(createReservationsRouter(data));
  app.use(createReviewsRouter(data), createPhotosRouter(data), createBlockedUsersRouter(data));
  app.use(createRewardsRouter(data));

  app.use(handleUnknownRoute, createErrorHandler(pino({ errorKey: 'error', serializers: { error: String } })));
  return app;
}
