import {
  createPageSchema,
  savedRouteSchema,
  saveRouteBodySchema,
  type Page,
  type SavedRoute,
  type SaveRouteBody,
} from '@semt/domain';

import { apiClient } from '@/lib/api/api-client';

const routePageSchema = createPageSchema(savedRouteSchema);

export async function listRoutes(cursor: string | undefined): Promise<Page<SavedRoute>> {
  const { data } = await apiClient.get('/routes', { params: { cursor } });
  return routePageSchema.parse(data);
}

export async function getRoute(routeId: string): Promise<SavedRoute> {
  const { data } = await apiClient.get(`/routes/${encodeURIComponent(routeId)}`);
  return savedRouteSchema.parse(data);
}

export async function createRoute(route: SaveRouteBody, idempotencyKey: string): Promise<SavedRoute> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  const { data } = await apiClient.post('/routes', saveRouteBodySchema.parse(route), { headers });
  return savedRouteSchema.parse(data);
}

export async function replaceRoute(routeId: string, route: SaveRouteBody): Promise<SavedRoute> {
  const { data } = await apiClient.put(`/routes/${routeId}`, saveRouteBodySchema.parse(route));
  return savedRouteSchema.parse(data);
}

export async function deleteRoute(routeId: string): Promise<void> {
  await apiClient.delete(`/routes/${routeId}`);
}
