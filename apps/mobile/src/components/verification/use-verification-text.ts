import { EARNED_POINTS, isWithinVerificationWindow, LOCATION_LIMITS, type ReviewEligibility } from '@semt/domain';
import { useTranslation } from 'react-i18next';

import type { LocationCheck } from '@/hooks/mutations/use-location-check';
import { useNow } from '@/hooks/use-now';
import { translateError } from '@/i18n/translate-error';
import { useFormatters } from '@/i18n/use-formatters';
import { RequestError } from '@/lib/api/request-error';

export type VerificationStage = 'offer' | 'explanation' | 'sampling' | 'failed' | 'verified';

interface VerificationText {
  stage: VerificationStage;
  title: string;
  message: string;
}

/** Returns the review that a verification applies to: a future one, the posted one by its status, or none. */
function getVerificationTarget(
  eligibility: ReviewEligibility | undefined,
  now: Date,
): 'futureReview' | 'visibleReview' | 'pendingReview' | 'visitOnly' {
  if (!eligibility?.nextReviewAt) {
    return 'futureReview';
  }
  const review = eligibility.currentReview;
  if (!review || review.status === 'hidden' || !isWithinVerificationWindow(review.createdAt, now)) {
    return 'visitOnly';
  }
  // An earlier verification has already earned this review's bonus.
  return review.verified && !eligibility.hasFreshVerification ? 'visitOnly' : `${review.status}Review`;
}

export function useVerificationText(
  check: LocationCheck,
  eligibility: ReviewEligibility | undefined,
): VerificationText {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const target = getVerificationTarget(eligibility, useNow());
  const points = EARNED_POINTS.verifiedBonus;
  const { outcome, error } = check;

  function formatFailure(): string | null {
    if (error instanceof RequestError && typeof error.details.distanceMeters === 'number') {
      // Rounded up, so that a distance just past the limit does not read as the limit itself.
      const distance = formatDistance(Math.ceil(error.details.distanceMeters / 10) * 10);
      return t('verification.failed.tooFar', { distance, limit: formatDistance(LOCATION_LIMITS.maxDistanceMeters) });
    }
    if (outcome === 'denied' || outcome === 'approximate' || outcome === 'noReading') {
      return t(`verification.failed.${outcome}`);
    }
    return error && translateError(error);
  }

  if (eligibility?.hasFreshVerification ?? outcome === 'verified') {
    const title = t(`verification.verified.${target}`, { points });
    const message = t(target === 'futureReview' ? 'verification.verified.deadline' : 'verification.verified.message');
    return { stage: 'verified', title, message };
  }
  if (check.hasSamplingStarted || outcome === 'explanation') {
    const stage = check.hasSamplingStarted ? 'sampling' : 'explanation';
    return { stage, title: t(`verification.${stage}.title`), message: t(`verification.${stage}.message`) };
  }
  const failureMessage = formatFailure();
  if (failureMessage) {
    return { stage: 'failed', title: t('verification.failed.title'), message: failureMessage };
  }
  return {
    stage: 'offer',
    title: t('verification.offer.title'),
    message: t(`verification.offer.${target}`, { points }),
  };
}
