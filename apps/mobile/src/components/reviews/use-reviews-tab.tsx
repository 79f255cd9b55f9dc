import { calculateDistanceMeters, EARNED_POINTS, type Place, type Review } from '@semt/domain';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceTab } from '@/components/place-detail/place-tab';
import { EmptyState, loadNextPage, NextPageState, QueryFallback, StaleDataBanner } from '@/components/ui';
import { VerificationCard } from '@/components/verification/verification-card';
import { useLocationCheck } from '@/hooks/mutations/use-location-check';
import { usePlaceReviews, useReviewEligibility, useReviewSummary } from '@/hooks/queries/use-reviews';
import { useUserLocation } from '@/hooks/queries/use-user-location';
import { queryKeys } from '@/lib/query/query-keys';

import { NextReviewBanner } from './next-review-banner';
import { RatingSummary } from './rating-summary';
import { ReviewCard } from './review-card';
import { ReviewListSkeleton } from './review-list-skeleton';
import { useOpenReviewEditor } from './use-open-review-editor';
import { useReviewActions } from './use-review-actions';
import { WriteReviewButton } from './write-review-controls';

const TAB_KEY = 'reviews';
/** Covers a large park and an approximate position. Further away, only the editor offers verification. */
const MAX_VERIFICATION_OFFER_METERS = 4000;

/** The tab loads once it is selected. Its state lives here, because the list unmounts rows that scroll out of view. */
export function useReviewsTab(place: Place, selectedTabKey: string | undefined): PlaceTab {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const queryOptions = { enabled: selectedTabKey === TAB_KEY };
  const reviewsQuery = usePlaceReviews(place.id, queryOptions);
  const { data: summary } = useReviewSummary(place.id, queryOptions);
  const { data: eligibility } = useReviewEligibility(place.id, queryOptions);
  const locationCheck = useLocationCheck(place);
  const { position } = useUserLocation();
  const mayBeOnSite = !position || calculateDistanceMeters(position, place) <= MAX_VERIFICATION_OFFER_METERS;
  const openEditor = useOpenReviewEditor('review-button', place.id);
  const { openAction, overlay } = useReviewActions();

  function renderReview(review: Review): ReactElement {
    return <ReviewCard key={review.id} review={review} onOpenAction={openAction} />;
  }

  function renderContributionRows(): (ReactElement | false)[] {
    return [
      eligibility?.nextReviewAt ? (
        <NextReviewBanner key="next-review" nextReviewAt={eligibility.nextReviewAt} />
      ) : (
        <WriteReviewButton key="write" placeId={place.id} onPress={openEditor} />
      ),
      mayBeOnSite && <VerificationCard key="verification" check={locationCheck} eligibility={eligibility} />,
    ];
  }

  function renderListRows(): ReactElement[] {
    if (!reviewsQuery.data) {
      return [
        <QueryFallback
          key="fallback"
          query={reviewsQuery}
          skeleton={<ReviewListSkeleton />}
          errorTitle={t('reviews.errorTitle')}
        />,
      ];
    }
    // The user's current review comes first, also while only they can see it.
    const ownReview = eligibility?.currentReview;
    const reviews = ownReview
      ? [ownReview, ...reviewsQuery.data.filter(({ id }) => id !== ownReview.id)]
      : reviewsQuery.data;
    if (reviews.length > 0) {
      return [...reviews.map(renderReview), <NextPageState key="next-page" query={reviewsQuery} />];
    }
    const textKey = place.ratingCount > 0 ? 'reviews.allBlocked' : 'reviews.empty';
    const message = t(`${textKey}.message`, { points: EARNED_POINTS.review });
    return [
      <EmptyState key="empty" icon="chatbubble-ellipses-outline" title={t(`${textKey}.title`)} message={message} />,
    ];
  }

  return {
    key: TAB_KEY,
    label: t('reviews.title'),
    rows: [
      reviewsQuery.isRefetchError && <StaleDataBanner key="stale" query={reviewsQuery} />,
      place.ratingCount > 0 && <RatingSummary key="summary" place={place} summary={summary} />,
      ...(place.isArchived ? [] : renderContributionRows()),
      ...renderListRows(),
    ].filter((row) => row !== false),
    overlay,
    onRefresh: () => queryClient.invalidateQueries({ queryKey: queryKeys.reviews.all }),
    onEndReached: () => loadNextPage(reviewsQuery),
  };
}
