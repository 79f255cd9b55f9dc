import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies';
import { createPhotoFileHandler } from './features/photos/photo-file-handler';
import { createErrorHandler, handleUnknownRoute } from './http/error-handler';
import { createOpenApiDocument } from './http/openapi';
import { createRequestLog } from './http/request-log';
import { createRouteHandler } from './http/route-handler';
import { createPanelRouter } from './panel/panel.router';
import { API_ROUTES } from './routes';
import { createWebPageRouter } from './web-pages/web-pages.router';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.configuration.trustedProxyCount);
  // API responses are never cached, so hashing each body for an ETag would be wasted work.
  app.set('etag', false);

  app.use(createRequestLog(dependencies.logger));
  app.use(helmet());

  for (const route of API_ROUTES) {
    app[route.method](route.path, createRouteHandler(dependencies, route));
  }
  app.get('/photos/:fileName', createPhotoFileHandler(dependencies));
  const openApiDocument = createOpenApiDocument(API_ROUTES);
  app.get('/openapi.json', (_request, response) => response.json(openApiDocument));
  app.use('/panel', createPanelRouter());
  app.use(createWebPageRouter(dependencies));

  app.use(handleUnknownRoute);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
