import { readFile } from 'node:fs/promises';
import path from 'node:path';

import compression from 'compression';
import express, { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';

import { handleUnknownRoute } from '../http/error-handler';
import { PANEL_DIRECTORY } from '../paths';

// Has no upgrade-insecure-requests, so that the panel also loads over plain HTTP on a local network.
const setPanelPolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: "'self'",
    // Mantine writes its theme and responsive rules into <style> elements.
    styleSrc: ["'self'", "'unsafe-inline'"],
    // qr-scanner starts its decoder from a Blob.
    workerSrc: 'blob:',
    objectSrc: "'none'",
    baseUri: "'none'",
    formAction: "'none'",
    frameAncestors: "'none'",
  },
});

/** Serves the built panel. Asset names contain a content hash; every other path is a route of the single page. */
export function createPanelRouter(): Router {
  const serveAssets = express.static(path.join(PANEL_DIRECTORY, 'assets'), { immutable: true, maxAge: '1y' });
  return Router()
    .use(setPanelPolicy, compression())
    .use('/assets', serveAssets, handleUnknownRoute)
    .get('/{*route}', async (_request, response) => {
      // sendFile would report a missing build as the client's error, with the file's path.
      const markup = await readFile(path.join(PANEL_DIRECTORY, 'index.html'), 'utf8');
      response.set('Cache-Control', 'no-cache').send(markup);
    });
}
