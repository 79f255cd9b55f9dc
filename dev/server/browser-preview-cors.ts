import cors from 'cors';
import type { RequestHandler } from 'express';

/** The browser preview runs on another port of this computer. A phone needs no CORS. */
export const allowBrowserPreview: RequestHandler = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  exposedHeaders: ['Date', 'Retry-After'],
});
