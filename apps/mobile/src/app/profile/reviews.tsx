import { EARNED_POINTS } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { OwnReviewHeader } from '@/components/reviews/own-review-header';
import { ReviewCard } from '@/components/reviews/review-card';
import { ReviewListSkeleton } from '@/components/reviews/review-list-skeleton';
import { useReviewActions } from '@/components/reviews/use-review-actions';
import { EmptyState, PagedList, Screen } from '@/components/ui';
import { useOwnReviews } from '@/hooks/queries/use-reviews';
import { openExplore } from '@/store/explore-store';

export default function OwnReviewsScreen(): ReactNode {
  const { t } = useTranslation();
  const reviewsQuery = useOwnReviews();
  const { openAction, overlay } = useReviewActions();

  return (
    <SignedInOnly>
      <Screen title={t('reviews.own.title')}>
        <PagedList
          query={reviewsQuery}
          renderItem={({ item }) => (
            <ReviewCard review={item} header={<OwnReviewHeader review={item} />} onOpenAction={openAction} />
          )}
          skeleton={<ReviewListSkeleton />}
          errorTitle={t('reviews.errorTitle')}
          empty={
            <EmptyState
              icon="star-outline"
              title={t('reviews.own.emptyTitle')}
              message={t('reviews.own.emptyMessage', { points: EARNED_POINTS.review })}
              action={{ label: t('reviews.own.emptyAction'), onPress: openExplore }}
            />
          }
        />
        {overlay}
      </Screen>
    </SignedInOnly>
  );
}
