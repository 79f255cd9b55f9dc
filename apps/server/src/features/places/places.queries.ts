import type { Place, PlaceSummary } from '@semt/domain';

import { queryOptionalRow, queryRows, type Database } from '../../database/query';
import { requireRecord } from '../../http/api-error';
import { GALLERY_SQL } from '../photos/gallery.queries';
import { createPlaceSummary, type StoredPlaceSummary } from './place-columns';

type PlaceRow = Omit<Place, keyof PlaceSummary | 'photos'> & { summary: StoredPlaceSummary };

/** Also returns an archived place, because favourites, routes and reservations still link to its page. */
export async function getPlace(database: Database, placeId: string, now: Date): Promise<Place> {
  const row = await queryOptionalRow<PlaceRow>(
    database,
    `select summary, aliases, description, english_description as "englishDescription", address, phone, website,
            radius_meters as "radiusMeters", ${GALLERY_SQL} as gallery, transit, is_archived as "isArchived"
     from places
     where id = $1`,
    [placeId],
  );
  const { summary, ...details } = requireRecord(row, 'placeId', placeId);
  return { photos: details.gallery.map(({ url }) => url), ...createPlaceSummary(summary, now), ...details };
}

/** Returns the places in the order of `placeIds`, archived ones included. An unknown id is left out. */
export async function listPlaceSummaries(database: Database, placeIds: string[], now: Date): Promise<PlaceSummary[]> {
  const rows = await queryRows<{ summary: StoredPlaceSummary }>(
    database,
    `select places.summary
     from unnest($1::uuid[]) with ordinality as requested (id, sort_index)
     join places using (id)
     order by requested.sort_index`,
    [placeIds],
  );
  return rows.map(({ summary }) => createPlaceSummary(summary, now));
}
