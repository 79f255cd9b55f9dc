import { calculateReviewPoints, getNextReviewTime, type Review } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmDialog } from '@/components/ui';
import { useDeleteReview } from '@/hooks/mutations/use-review-mutations';
import { useNow } from '@/hooks/use-now';
import { translateError } from '@/i18n/translate-error';

import { NextReviewBanner } from './next-review-banner';

export function DeleteReviewDialog({ review, onClose }: { review: Review; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutate: deleteReview, isPending, error } = useDeleteReview(review.id);
  const nextReviewTime = getNextReviewTime(review.createdAt, useNow());
  const messageKey = review.status === 'visible' ? 'reviews.delete.paidMessage' : 'reviews.delete.unpaidMessage';

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('reviews.delete.title')}
      message={t(messageKey, { points: calculateReviewPoints(review.verified) })}
      confirmLabel={t('reviews.delete.confirm')}
      isLoading={isPending}
      onConfirm={() => deleteReview(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    >
      {nextReviewTime && <NextReviewBanner nextReviewAt={nextReviewTime} />}
      {error && <Banner tone="error" message={translateError(error)} />}
    </ConfirmDialog>
  );
}
