import { createServer, type Server } from 'node:http';

import express, { type Request } from 'express';
import type { Pool } from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import { getRoutePattern } from './http/request-log';

function registerRequestMetrics(registry: Registry, apiServer: Server): void {
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  apiServer.prependListener('request', (request: Request, response) => {
    const stopTimer = requestDuration.startTimer();
    response.once('finish', () =>
      stopTimer({ method: request.method, route: getRoutePattern(request), status: response.statusCode }),
    );
  });
}

function registerPoolMetrics(registry: Registry, pool: Pool): void {
  new Gauge({
    name: 'database_pool_clients',
    help: 'PostgreSQL connections in use or idle, and requests waiting for one.',
    labelNames: ['state'],
    registers: [registry],
    collect() {
      this.set({ state: 'active' }, pool.totalCount - pool.idleCount);
      this.set({ state: 'idle' }, pool.idleCount);
      this.set({ state: 'waiting' }, pool.waitingCount);
    },
  });
}

/** Returns a second server, for a private port, that answers GET /metrics in Prometheus's text format. */
export function createMetricsServer(apiServer: Server, pool: Pool): Server {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerRequestMetrics(registry, apiServer);
  registerPoolMetrics(registry, pool);

  const app = express().get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  return createServer(app);
}
