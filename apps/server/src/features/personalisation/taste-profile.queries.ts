import type { Category, VibeTag } from '@semt/domain';

import { queryOptionalRow, type Database } from '../../database/query';
import { requireRecord } from '../../http/api-error';

/** Everything about a user that ranks or hides places. */
export interface TasteProfile {
  tasteTags: VibeTag[];
  /** Sums of the user's favourites, visits and reviews, before the rank score clamps them. */
  categoryAffinities: Partial<Record<Category, number>>;
  dislikedPlaceIds: string[];
  dislikedTags: string[];
}

export const GUEST_TASTE_PROFILE: TasteProfile = {
  tasteTags: [],
  categoryAffinities: {},
  dislikedPlaceIds: [],
  dislikedTags: [],
};

export async function getTasteProfile(database: Database, userId: string): Promise<TasteProfile> {
  const profile = await queryOptionalRow<TasteProfile>(
    database,
    `select taste_tags as "tasteTags", disliked_tags as "dislikedTags",
            array(select place_id from user_places where user_id = $1 and relation = 'disliked') as "dislikedPlaceIds",
            (
              select coalesce(json_object_agg(category, affinity), '{}')
              from category_affinities
              where user_id = $1
                and affinity <> 0
            ) as "categoryAffinities"
     from users
     where id = $1`,
    [userId],
  );
  return requireRecord(profile, 'userId', userId);
}
