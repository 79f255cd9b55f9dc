import { createNameKey, type AssistantBody, type Criteria } from '@semt/domain';

import type { TasteProfile } from '../personalisation/taste-profile.queries';
import { listRequestedTags } from './parser/criteria';

type ProfileAdditions = Pick<AssistantBody, 'tasteTags' | 'dislikedPlaceIds' | 'dislikedTags'>;

/** Returns the profile for one request: its exclusions are dislikes, and what it names is not disliked. */
export function createRequestProfile(
  profile: TasteProfile,
  criteria: Criteria,
  { tasteTags = [], dislikedPlaceIds = [], dislikedTags = [] }: ProfileAdditions = {},
): TasteProfile {
  const requestedKeys = listRequestedTags(criteria).map(createNameKey);
  const remainingTags = [...profile.dislikedTags, ...dislikedTags].filter(
    (tag) => !requestedKeys.includes(createNameKey(tag)),
  );
  return {
    ...profile,
    tasteTags: [...profile.tasteTags, ...tasteTags],
    dislikedPlaceIds: [...profile.dislikedPlaceIds, ...dislikedPlaceIds],
    dislikedTags: [...remainingTags, ...criteria.excluded],
  };
}
