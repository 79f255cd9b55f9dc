import { randomUUID } from 'node:crypto';

import {
  idSchema,
  type OccupancyLevel,
  type OccupancyReport,
  type Page,
  type PlaceCreation,
  type PlaceLabel,
  type StaffPlace,
} from '@semt/domain';
import type { PoolClient } from 'pg';
import { z } from 'zod';

import type { Database } from '../../database/query';
import { runInTransaction } from '../../database/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError, requireRecord } from '../../http/api-error';
import { createPage, decodeCursor } from '../../http/paging';
import { recordAuditEntry } from '../audit/audit.queries';
import { refreshTransit } from '../geography/stops.queries';
import { createRecordOnce } from '../idempotency/idempotency.service';
import { NEW_PLACE_DEFAULTS } from '../places/place-defaults';
import { lockPlaceRecords, savePlaces } from '../places/place-records.queries';
import { getPlace } from '../places/places.queries';
import { cancelArchivedPlaceReservations } from '../reservations/archived-place-reservations';
import { applyPlaceEdit, hasLocationChanged, locatePlace, type PlaceEdit } from './place-edits';
import { getStaffOnlyFields, listArchivedPlaceLabels, updateOccupancy } from './venues.queries';

export async function getStaffPlace(database: Database, placeId: string, now: Date): Promise<StaffPlace> {
  return { ...(await getPlace(database, placeId, now)), ...(await getStaffOnlyFields(database, placeId)) };
}

async function addPlace(client: PoolClient, actorId: string, creation: PlaceCreation, now: Date): Promise<string> {
  const id = randomUUID();
  const { name, category, lat, lng, district, ...details } = creation;
  const location = await locatePlace(client, { lat, lng, district });
  const place = applyPlaceEdit({ ...NEW_PLACE_DEFAULTS, ...location, id, name, category, lat, lng }, details);

  await savePlaces(client, [place]);
  await refreshTransit(client, [id]);
  await recordAuditEntry(client, { actorId, action: 'place.create', recordId: id }, now);
  return id;
}

export function createPlace(
  { pool, clock }: Dependencies,
  actorId: string,
  creation: PlaceCreation,
  idempotencyKey?: string,
): Promise<StaffPlace> {
  return runInTransaction(pool, async (client) => {
    const now = clock.now();
    const scope = { userId: actorId, operation: 'place', idempotencyKey } as const;
    const placeId = await createRecordOnce(client, scope, () => addPlace(client, actorId, creation, now));
    return getStaffPlace(client, placeId, now);
  });
}

export function editPlace(
  dependencies: Dependencies,
  actorId: string,
  placeId: string,
  edit: PlaceEdit,
  action: `place.${string}` = 'place.update',
): Promise<StaffPlace> {
  return runInTransaction(dependencies.pool, async (client) => {
    const now = dependencies.clock.now();
    const [record] = await lockPlaceRecords(client, [placeId]);
    const place = requireRecord(record, 'placeId', placeId);
    const editedPlace = applyPlaceEdit(place, edit);

    if (hasLocationChanged(place, editedPlace)) {
      await savePlaces(client, [{ ...editedPlace, ...(await locatePlace(client, editedPlace)) }]);
      await refreshTransit(client, [placeId]);
    } else {
      await savePlaces(client, [editedPlace]);
    }
    if (edit.isArchived) {
      await cancelArchivedPlaceReservations(dependencies, client, placeId, now);
    }
    await recordAuditEntry(client, { actorId, action, recordId: placeId }, now);
    return getStaffPlace(client, placeId, now);
  });
}

export function reportOccupancy(
  { pool, clock }: Dependencies,
  actorId: string,
  placeId: string,
  level: OccupancyLevel,
): Promise<OccupancyReport> {
  return runInTransaction(pool, async (client) => {
    const now = clock.now();
    const { features } = await getPlace(client, placeId, now);
    if (!features.occupancy) {
      throw new ApiError('feature_disabled', `placeId=${placeId} has features.occupancy=false`);
    }
    await updateOccupancy(client, placeId, level, now);
    await recordAuditEntry(client, { actorId, action: 'place.reportOccupancy', recordId: placeId }, now);
    return { placeId, level, updatedAt: now.toISOString() };
  });
}

export async function listArchivedPlaces(database: Database, cursor: string | undefined): Promise<Page<PlaceLabel>> {
  const afterPlaceId = decodeCursor(z.tuple([idSchema]), cursor)?.[0];
  return createPage(await listArchivedPlaceLabels(database, afterPlaceId), ({ id }) => [id]);
}
