import type { Clock } from '@semt/server/clock';
import type { RequestHandler } from 'express';

/** The app takes the server's time from the Date header, which Node would fill from the real clock. */
export function createDateHeader(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    response.set('Date', clock.now().toUTCString());
    next();
  };
}
