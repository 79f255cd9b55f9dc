import type { BlockedUser, OwnReview, Review, ReviewEligibility, ReviewSummary } from '@semt/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/lib/query/query-keys';
import { listBlockedUsers } from '@/services/blocked-users.service';
import { getReviewEligibility, getReviewSummary, listOwnReviews, listPlaceReviews } from '@/services/reviews.service';
import { useIsSignedIn } from '@/store/session-store';

import { usePagedQuery, type PagedQuery } from './use-paged-query';

export function usePlaceReviews(placeId: string, { enabled }: { enabled: boolean }): PagedQuery<Review> {
  return usePagedQuery({
    queryKey: queryKeys.reviews.list(placeId),
    fetchPage: (cursor) => listPlaceReviews(placeId, cursor),
    enabled,
  });
}

export function useReviewSummary(placeId: string, { enabled }: { enabled: boolean }): UseQueryResult<ReviewSummary> {
  return useQuery({ queryKey: queryKeys.reviews.summary(placeId), queryFn: () => getReviewSummary(placeId), enabled });
}

/** Has no data for a guest. */
export function useReviewEligibility(placeId: string, { enabled = true } = {}): UseQueryResult<ReviewEligibility> {
  return useQuery({
    queryKey: queryKeys.reviews.eligibility(placeId),
    queryFn: () => getReviewEligibility(placeId),
    enabled: useIsSignedIn() && enabled,
  });
}

export function useOwnReviews(): PagedQuery<OwnReview> {
  return usePagedQuery({ queryKey: queryKeys.reviews.own, fetchPage: listOwnReviews, enabled: useIsSignedIn() });
}

export function useBlockedUsers(): PagedQuery<BlockedUser> {
  return usePagedQuery({
    queryKey: queryKeys.reviews.blockedUsers,
    fetchPage: listBlockedUsers,
    enabled: useIsSignedIn(),
  });
}
