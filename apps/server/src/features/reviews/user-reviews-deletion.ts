import type { PoolClient } from 'pg';

import { refreshCoverPhotos } from '../photos/gallery.queries';
import { discardPhotos } from '../photos/photos.queries';
import { deleteReviewRows, listReviewedPlaceIds } from './reviews.queries';

/**
 * Deletes the locked user's reviews and discards all of the user's photos.
 * Pass the returned photo ids to `deleteDiscardedPhotos` after the commit.
 */
export async function deleteUserReviews(client: PoolClient, userId: string): Promise<string[]> {
  const photoIds = await discardPhotos(client, 'user_id', userId);
  // This also locks the places in id order, before the rating trigger updates them in arbitrary order.
  await refreshCoverPhotos(client, await listReviewedPlaceIds(client, userId));
  await deleteReviewRows(client, userId);
  return photoIds;
}
