import type { PoolClient } from 'pg';

import { executeStatement } from '../../database/query';

/** Attaches those of `photoIds` that are unexpired uploads of the review's author, and returns their number. */
export function attachReviewPhotos(client: PoolClient, reviewId: string, photoIds: string[]): Promise<number> {
  return executeStatement(
    client,
    `update photos
     set review_id = reviews.id,
         review_created_at = reviews.created_at,
         place_id = reviews.place_id,
         sort_index = array_position($2::uuid[], photos.id),
         expires_at = null
     from reviews
     where reviews.id = $1
       and photos.id = any($2)
       and photos.user_id = reviews.user_id
       and photos.expires_at > reviews.created_at`,
    [reviewId, photoIds],
  );
}

/** Returns the number of photos that changed. */
export function setReviewPhotoVisibility(client: PoolClient, reviewId: string, isVisible: boolean): Promise<number> {
  return executeStatement(
    client,
    `update photos
     set is_visible = $2, access_key = case when not $2 then gen_random_uuid() end
     where review_id = $1 and is_visible <> $2`,
    [reviewId, isVisible],
  );
}
