import {
  createPageSchema,
  savedRouteSchema,
  saveRouteBodySchema,
  type Page,
  type SavedRoute,
  type SaveRouteBody,
} from '@semt/domain';

import { httpClient } from '@/lib/api/http-client';

const routePageSchema = createPageSchema(savedRouteSchema);

export async function listRoutes(cursor: string | undefined): Promise<Page<SavedRoute>> {
  const { data } = await httpClient.get('/routes', { params: { cursor } });
  return routePageSchema.parse(data);
}

export async function getRoute(routeId: string): Promise<SavedRoute> {
  const { data } = await httpClient.get(`/routes/${encodeURIComponent(routeId)}`);
  return savedRouteSchema.parse(data);
}

export async function createRoute(route: SaveRouteBody, idempotencyKey: string): Promise<SavedRoute> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  const { data } = await httpClient.post('/routes', saveRouteBodySchema.parse(route), { headers });
  return savedRouteSchema.parse(data);
}

export async function replaceRoute(routeId: string, route: SaveRouteBody): Promise<SavedRoute> {
  const { data } = await httpClient.put(`/routes/${routeId}`, saveRouteBodySchema.parse(route));
  return savedRouteSchema.parse(data);
}

export async function deleteRoute(routeId: string): Promise<void> {
  await httpClient.delete(`/routes/${routeId}`);
}
