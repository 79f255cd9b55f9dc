import type { ReviewEligibility } from '@semt/domain';
import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from './query-keys';

/** Shows a post or a verification that the server has accepted, even if the reload after it fails. */
export function updateCachedEligibility(
  queryClient: QueryClient,
  placeId: string,
  changes: Partial<ReviewEligibility>,
): void {
  queryClient.setQueryData<ReviewEligibility>(
    queryKeys.reviews.eligibility(placeId),
    (eligibility) => eligibility && { ...eligibility, ...changes },
  );
}

/** Reloads what a change to the user's review affects: review lists, ratings, covers, suggestions and points. */
export function invalidateReviewQueries(queryClient: QueryClient): void {
  for (const queryKey of [queryKeys.reviews.all, queryKeys.places.all, queryKeys.home, queryKeys.rewards.all]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
