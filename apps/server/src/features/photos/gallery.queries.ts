import type { PoolClient } from 'pg';

import { executeStatement } from '../../database/query';

const GALLERY_SIZE = 30;

const ORDERED_PLACE_PHOTOS_SQL = `
  select format_photo(photos)
  from photos
  where photos.place_id = places.id and photos.is_visible
  order by photos.source, photos.review_created_at desc, photos.sort_index`;

/** The Photo array of the `places` row in scope: venue photos, imported photos, then the newest review photos. */
export const GALLERY_SQL = `to_jsonb(array(${ORDERED_PLACE_PHOTOS_SQL} limit ${GALLERY_SIZE}))`;

/** Serialises changes to these places' galleries. Locking in id order prevents a deadlock between two callers. */
export async function lockGalleries(client: PoolClient, placeIds: string[]): Promise<void> {
  await executeStatement(
    client,
    `select
     from places
     where id = any($1)
     order by id
     for no key update`,
    [placeIds],
  );
}

/** Sets each place's cover to the first photo of its gallery. */
export async function refreshCoverPhotos(client: PoolClient, placeIds: string[]): Promise<void> {
  // An update that waited for the row lock itself would still read the photos of its earlier snapshot.
  await lockGalleries(client, placeIds);
  await executeStatement(
    client,
    `update places
     set cover_photo = (${ORDERED_PLACE_PHOTOS_SQL} limit 1)
     where id = any($1)`,
    [placeIds],
  );
}
