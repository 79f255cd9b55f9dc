import {
  createPageSchema,
  menuSchema,
  placeSchema,
  placeSummarySchema,
  type Menu,
  type Page,
  type Place,
  type PlaceListQuery,
  type PlaceSummary,
} from '@semt/domain';

import { httpClient } from '@/lib/api/http-client';

export const placePageSchema = createPageSchema(placeSummarySchema);

export async function listPlaces(query: PlaceListQuery): Promise<Page<PlaceSummary>> {
  const { data } = await httpClient.get('/places', { params: query });
  return placePageSchema.parse(data);
}

export async function getPlace(placeId: string): Promise<Place> {
  // `placeId` can come from a link.
  const { data } = await httpClient.get(`/places/${encodeURIComponent(placeId)}`);
  return placeSchema.parse(data);
}

export async function getMenu(placeId: string): Promise<Menu> {
  const { data } = await httpClient.get(`/places/${placeId}/menu`);
  return menuSchema.parse(data);
}
