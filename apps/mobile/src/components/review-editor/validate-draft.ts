import { countCodePoints, createReviewBodySchema, REVIEW_LIMITS } from '@semt/domain';
import type { TFunction } from 'i18next';

import type { DraftPhoto, ReviewDraft } from '@/store/review-draft-store';

type DraftErrors = Record<'stars' | 'text' | 'photos', string | undefined>;

const fieldSchemas = createReviewBodySchema.shape;

/** Counts as the server does: in code points, after trimming. */
export function countCharacters(text: string): number {
  return countCodePoints(text.trim());
}

function findTextError(text: string, t: TFunction): string | undefined {
  return fieldSchemas.text.safeParse(text).success
    ? undefined
    : t('reviewEditor.text.invalid', { ...REVIEW_LIMITS, length: countCharacters(text) });
}

function findPhotosError(photos: DraftPhoto[], t: TFunction): string | undefined {
  const rejectedIndex = photos.findIndex(({ isRejected }) => isRejected);
  return rejectedIndex === -1 ? undefined : t('reviewEditor.photos.rejected', { position: rejectedIndex + 1 });
}

export function validateDraft({ stars, text, photos }: ReviewDraft, t: TFunction): DraftErrors {
  return {
    stars: fieldSchemas.stars.safeParse(stars).success ? undefined : t('reviewEditor.stars.missing'),
    text: findTextError(text, t),
    photos: findPhotosError(photos, t),
  };
}
