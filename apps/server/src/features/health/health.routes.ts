import type { Pool } from 'pg';
import { z } from 'zod';

import { executeStatement } from '../../database/query';
import { ApiError } from '../../http/api-error';
import { defineRoute, type Route } from '../../http/route';

async function checkDatabase(pool: Pool): Promise<{ status: 'ok' }> {
  try {
    await executeStatement(pool, 'select 1');
  } catch {
    throw new ApiError('service_unavailable', 'PostgreSQL did not answer "select 1"');
  }
  return { status: 'ok' };
}

export const healthRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    handle: ({ dependencies }) => checkDatabase(dependencies.pool),
  }),
  defineRoute({
    method: 'get',
    path: '/reachability',
    summary: "Answer the app's connectivity probe, which expects 204",
    access: 'public',
    handle: () => Promise.resolve(),
  }),
];
