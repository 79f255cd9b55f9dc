import type { Place, ReviewEligibility } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSkeletons, QueryFallback, ScrollScreen } from '@/components/ui';
import { VerificationCard } from '@/components/verification/verification-card';
import { useLocationCheck } from '@/hooks/mutations/use-location-check';
import { usePlaceDetail } from '@/hooks/queries/use-places';
import { useReviewEligibility } from '@/hooks/queries/use-reviews';

import { ReviewForm } from './review-form';
import { SavedReview } from './saved-review';

/** Owns the location check, so that one in progress continues when Post replaces the form. */
function EditorContent({ place, eligibility }: { place: Place; eligibility: ReviewEligibility }): ReactNode {
  const { nextReviewAt, currentReview, hasFreshVerification } = eligibility;
  const verificationCard = <VerificationCard check={useLocationCheck(place)} eligibility={eligibility} />;

  if (nextReviewAt) {
    return (
      <SavedReview
        place={place}
        review={currentReview}
        nextReviewAt={nextReviewAt}
        verificationCard={verificationCard}
      />
    );
  }
  return <ReviewForm place={place} isVerified={hasFreshVerification} verificationCard={verificationCard} />;
}

/** Shows no form until the server has said that the user may review the place. */
export function ReviewEditor({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const placeQuery = usePlaceDetail(placeId);
  const eligibilityQuery = useReviewEligibility(placeId);

  if (placeQuery.data && eligibilityQuery.data) {
    return <EditorContent place={placeQuery.data} eligibility={eligibilityQuery.data} />;
  }
  return (
    <ScrollScreen title={t('reviews.write')}>
      <QueryFallback<unknown>
        query={placeQuery.data ? eligibilityQuery : placeQuery}
        skeleton={<CardSkeletons heights={[64, 72, 140, 80]} />}
        errorTitle={t('reviewEditor.errorTitle')}
      />
    </ScrollScreen>
  );
}
