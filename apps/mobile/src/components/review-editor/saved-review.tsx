import type { Place, Review } from '@semt/domain';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VenueSummary } from '@/components/reservations/venue-summary';
import { NextReviewBanner } from '@/components/reviews/next-review-banner';
import { ReviewCard } from '@/components/reviews/review-card';
import { useReviewActions } from '@/components/reviews/use-review-actions';
import { Banner, Button, ScrollScreen } from '@/components/ui';
import { navigateBack } from '@/lib/navigation';
import { deleteReviewDraft, useReviewDraft } from '@/store/review-draft-store';

interface SavedReviewProps {
  place: Place;
  /** Null when the user has deleted it. */
  review: Review | null;
  nextReviewAt: string;
  verificationCard: ReactNode;
}

/** The editor while the user may not review the place again. */
export function SavedReview({ place, review, nextReviewAt, verificationCard }: SavedReviewProps): ReactNode {
  const { t } = useTranslation();
  const { openAction, overlay } = useReviewActions();

  // A post whose response was lost leaves its draft behind.
  const isDraftPosted = useReviewDraft(place.id).text.trim() === review?.text;
  useEffect(() => {
    if (isDraftPosted) {
      deleteReviewDraft(place.id);
    }
  }, [isDraftPosted, place.id]);

  return (
    <ScrollScreen
      title={t('reviewEditor.saved.title')}
      footer={<Button label={t('reviewEditor.saved.done')} onPress={navigateBack} />}
    >
      <VenueSummary place={place} />
      {review?.status === 'visible' && (
        <Banner tone="success" icon="checkmark-circle" message={t('reviewEditor.saved.published')} />
      )}
      {review && verificationCard}
      {review ? (
        <ReviewCard review={review} onOpenAction={openAction} />
      ) : (
        <Banner message={t('reviewEditor.saved.deleted')} />
      )}
      <NextReviewBanner nextReviewAt={nextReviewAt} />
      {overlay}
    </ScrollScreen>
  );
}
