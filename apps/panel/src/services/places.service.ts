import {
  createPageSchema,
  occupancyReportSchema,
  placeLabelSchema,
  placeSummarySchema,
  staffPlaceSchema,
  type OccupancyLevel,
  type OccupancyReport,
  type Page,
  type PlaceCreation,
  type PlaceLabel,
  type PlaceSummary,
  type PlaceUpdate,
  type StaffPlace,
} from '@semt/domain';

import { requestJson } from '@/api/api-client';

export function getPlace(placeId: string): Promise<StaffPlace> {
  return requestJson(staffPlaceSchema, `/staff/places/${placeId}`);
}

export function updatePlace(placeId: string, json: PlaceUpdate): Promise<StaffPlace> {
  return requestJson(staffPlaceSchema, `/staff/places/${placeId}`, { method: 'PATCH', json });
}

export function reportOccupancy(placeId: string, level: OccupancyLevel): Promise<OccupancyReport> {
  return requestJson(occupancyReportSchema, `/staff/places/${placeId}/occupancy`, { method: 'PUT', json: { level } });
}

export function searchPlaces(searchText: string, cursor: string): Promise<Page<PlaceSummary>> {
  return requestJson(createPageSchema(placeSummarySchema), '/places', { query: { q: searchText, cursor } });
}

export function listArchivedPlaces(cursor: string): Promise<Page<PlaceLabel>> {
  return requestJson(createPageSchema(placeLabelSchema), '/admin/archived-places', { query: { cursor } });
}

export function createPlace(json: PlaceCreation, idempotencyKey: string): Promise<StaffPlace> {
  return requestJson(staffPlaceSchema, '/admin/places', {
    method: 'POST',
    headers: { 'Idempotency-Key': idempotencyKey },
    json,
  });
}

export function archivePlace(placeId: string): Promise<StaffPlace> {
  return requestJson(staffPlaceSchema, `/admin/places/${placeId}/archive`, { method: 'POST' });
}

export function restorePlace(placeId: string): Promise<StaffPlace> {
  return requestJson(staffPlaceSchema, `/admin/places/${placeId}/restore`, { method: 'POST' });
}
