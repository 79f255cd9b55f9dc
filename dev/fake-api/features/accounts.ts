import { Router } from 'express';

import type { FakeData } from '../fake-data';
import { requireSession } from '../requests';

export function createAccountsRouter(data: FakeData): Router {
  const router = Router();
  router.use('/me', requireSession);
  router.get('/me', (_request, response) => response.json(data.user));
  return router;
}
