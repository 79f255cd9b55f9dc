import { getNextReviewTime, type Review } from '@semt/domain';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/device/device-services';
import { hasErrorCode } from '@/lib/api/request-error';
import { queryKeys } from '@/lib/query/query-keys';
import { invalidateAffectedQueries } from '@/lib/query/invalidation';
import { updateCachedEligibility } from '@/lib/query/update-cached-data';
import { submitReviewDraft } from '@/lib/review-submission';
import { createReview, deleteReview, reportReview } from '@/services/reviews.service';
import { setListEntry } from '@/services/user.service';
import { deleteReviewDraft, type ReviewDraft } from '@/store/review-draft-store';
import { showToast } from '@/store/toast-store';

import { useIdempotentRequest } from './use-idempotent-request';

export function usePostReview(placeId: string): UseMutationResult<Review, Error, ReviewDraft> {
  const queryClient = useQueryClient();
  const { photoPicker } = useDeviceServices();
  const sendReview = useIdempotentRequest(createReview);

  return useMutation({
    mutationFn: (draft) => submitReviewDraft({ placeId, photoPicker, sendReview }, draft),
    meta: { hasInlineError: true },
    onSuccess(review) {
      const nextReviewAt = getNextReviewTime(review.createdAt, new Date(review.createdAt))?.toISOString();
      updateCachedEligibility(queryClient, placeId, { currentReview: review, nextReviewAt });
      deleteReviewDraft(placeId);
      invalidateAffectedQueries(queryClient, 'review');
    },
    onError(error) {
      if (hasErrorCode(error, 'review_too_soon')) {
        invalidateAffectedQueries(queryClient, 'review');
      }
    },
  });
}

export function useDeleteReview(reviewId: string): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteReview(reviewId),
    meta: { hasInlineError: true },
    onSuccess: () => showToast({ message: t('reviews.delete.done') }),
    // A request that timed out may have deleted the review too.
    onSettled: () => invalidateAffectedQueries(queryClient, 'review'),
  });
}

/** The mutation's variable is the reason. */
export function useReportReview(reviewId: string): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (reason) => reportReview(reviewId, reason),
    meta: { hasInlineError: true },
    onSuccess: () => showToast({ message: t('reviews.report.done'), tone: 'success' }),
  });
}

/** The mutation's variable is the user's id. */
export function useSetUserBlocked(
  isBlocked: boolean,
  { hasInlineError = false } = {},
): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => setListEntry('blocked-users', userId, isBlocked),
    meta: { hasInlineError },
    onSuccess() {
      showToast({ message: t(isBlocked ? 'reviews.block.done' : 'reviews.blockedUsers.unblocked') });
      void queryClient.invalidateQueries({ queryKey: queryKeys.reviews.all });
    },
  });
}
