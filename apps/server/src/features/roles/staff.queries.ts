import type { Locale, PlaceLabel } from '@semt/domain';

import { executeStatement, queryRows, type Database } from '../../database/query';
import { PLACE_LABEL_COLUMNS } from '../venues/venues.queries';

export async function insertPlaceStaff(database: Database, placeId: string, email: string): Promise<void> {
  await executeStatement(
    database,
    `insert into place_staff (place_id, email)
     values ($1, $2)
     on conflict do nothing`,
    [placeId, email],
  );
}

export async function deletePlaceStaff(database: Database, placeId: string, email: string): Promise<void> {
  await executeStatement(database, 'delete from place_staff where place_id = $1 and email = $2', [placeId, email]);
}

/** A staff member who has no account yet gets the Turkish locale. */
export function listPlaceStaff(database: Database, placeId: string): Promise<{ email: string; locale: Locale }[]> {
  return queryRows(
    database,
    `select email, coalesce(users.locale, 'tr') as locale
     from place_staff
     left join users using (email)
     where place_id = $1
     order by email`,
    [placeId],
  );
}

export function listStaffPlaces(database: Database, email: string): Promise<PlaceLabel[]> {
  return queryRows<PlaceLabel>(
    database,
    `select ${PLACE_LABEL_COLUMNS}
     from place_staff
     join places on places.id = place_staff.place_id
     where email = $1
     order by name, id`,
    [email],
  );
}
