import { emailSchema, instantSchema, pushTokenParamsSchema } from '@semt/domain';
import { ApiError } from '@semt/server/http/api-error';
import { parseInput } from '@semt/server/http/validation';
import express, { Router, type RequestHandler } from 'express';
import { z } from 'zod';

import type { FakeClock } from './fake-clock';
import type { FakeMailer } from './fake-mailer';
import type { FakePushSender } from './fake-push-sender';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** The dev server listens on the local network, and recorded mail is enough to sign in as anyone. */
const requireLoopbackClient: RequestHandler = ({ socket: { remoteAddress = '' } }, _response, next) => {
  if (!LOOPBACK_ADDRESSES.includes(remoteAddress)) {
    throw new ApiError('forbidden', `remoteAddress=${remoteAddress} is not a loopback address`);
  }
  next();
};

interface Fakes {
  clock: FakeClock;
  mailer: FakeMailer;
  pushSender: FakePushSender;
}

export function createDevRouter({ clock, mailer, pushSender }: Fakes): Router {
  const router = Router();

  router.put('/clock', requireLoopbackClient, express.json(), (request, response) => {
    const { now } = parseInput(z.object({ now: instantSchema }), request.body, 'body');
    clock.setTime(new Date(now));
    response.sendStatus(204);
  });

  router.get('/mail', requireLoopbackClient, (request, response) => {
    const mails = mailer.listMails(parseInput(emailSchema, request.query.to, 'to'));
    response.json({ items: mails.map(({ to, subject, text }) => ({ to, subject, text })) });
  });

  // The app on a phone polls this route, so it also answers the local network.
  router.get('/push', (request, response) => {
    const { token } = parseInput(pushTokenParamsSchema, request.query, 'query');
    response.json({ items: pushSender.listPushes(token) });
  });

  return router;
}
