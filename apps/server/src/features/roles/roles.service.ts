import type { StaffList, StaffProfile } from '@semt/domain';

import { runInTransaction } from '../../database/transaction';
import type { Dependencies } from '../../dependencies';
import { recordAuditEntry } from '../audit/audit.queries';
import { getPlace } from '../places/places.queries';
import { isOperator } from './roles.queries';
import { deletePlaceStaff, insertPlaceStaff, listPlaceStaff, listStaffPlaces } from './staff.queries';

export async function getStaffProfile({ pool, configuration }: Dependencies, email: string): Promise<StaffProfile> {
  return {
    email,
    isOperator: await isOperator(pool, email),
    places: await listStaffPlaces(pool, email),
    supportEmail: configuration.supportEmail,
  };
}

export async function getStaffList({ pool, clock }: Dependencies, placeId: string): Promise<StaffList> {
  const place = await getPlace(pool, placeId, clock.now());
  const staff = await listPlaceStaff(pool, place.id);
  return { items: staff.map(({ email }) => ({ email })) };
}

export function setStaffRole(
  { pool, clock }: Dependencies,
  actorId: string,
  { placeId, email, isStaff }: { placeId: string; email: string; isStaff: boolean },
): Promise<void> {
  return runInTransaction(pool, async (client) => {
    const now = clock.now();
    const place = await getPlace(client, placeId, now);
    await (isStaff ? insertPlaceStaff(client, place.id, email) : deletePlaceStaff(client, place.id, email));
    const action = isStaff ? 'place.grantStaff' : 'place.removeStaff';
    await recordAuditEntry(client, { actorId, action, recordId: place.id }, now);
  });
}
