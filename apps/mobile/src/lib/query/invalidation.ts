import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { queryKeys } from './query-keys';

const { home, places, reservations, reviews, rewards, routes, user, userPlaces } = queryKeys;

/** A review changes the rating and cover in every list of places, the suggestions and the points. */
const REVIEW_KEYS = [reviews.all, places.all, userPlaces.all, home, rewards.all];

/** For each change that crosses features, the queries that show its result. */
const AFFECTED_KEYS = {
  displayName: [reviews.all, reservations.all],
  review: REVIEW_KEYS,
  // It marks the place visited, and can verify a review and complete a route.
  verification: [...REVIEW_KEYS, user, routes.all],
  // A completed reservation awards points, and can complete a route.
  reservationStatus: [reservations.all, rewards.all, routes.all],
} satisfies Record<string, QueryKey[]>;

export function invalidateAffectedQueries(queryClient: QueryClient, change: keyof typeof AFFECTED_KEYS): void {
  for (const queryKey of AFFECTED_KEYS[change]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
