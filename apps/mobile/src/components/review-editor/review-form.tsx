import { REVIEW_LIMITS, VIBE_TAGS, type Place } from '@semt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { VenueSummary } from '@/components/reservations/venue-summary';
import { Chip, ChipGroup, Column, ScrollScreen, Section, TextField } from '@/components/ui';
import { usePickPhotos } from '@/hooks/mutations/use-pick-photos';
import { usePostReview } from '@/hooks/mutations/use-review-mutations';
import { translateError } from '@/i18n/translate-error';
import { useVocabulary } from '@/i18n/use-locale';
import { toggleItem } from '@/lib/toggle-item';
import { updateReviewDraft, useReviewDraft, type ReviewDraft } from '@/store/review-draft-store';

import { PhotoField } from './photo-field';
import { PostFooter } from './post-footer';
import { StarInput } from './star-input';
import { countCharacters, validateDraft } from './validate-draft';

interface ReviewFormProps {
  place: Place;
  isVerified: boolean;
  verificationCard: ReactNode;
}

/** Each change is stored in the place's draft, so leaving the screen loses nothing. */
export function ReviewForm({ place, isVerified, verificationCard }: ReviewFormProps): ReactNode {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  const draft = useReviewDraft(place.id);
  const pickMutation = usePickPhotos(place.id);
  const { mutate: postReview, isPending: isPosting, error: postError, reset: clearPostError } = usePostReview(place.id);
  const [hasFailedValidation, setHasFailedValidation] = useState(false);
  const errors = validateDraft(draft, t);
  const isValid = !Object.values(errors).some(Boolean);
  const length = countCharacters(draft.text);

  function changeDraft(changes: Partial<ReviewDraft>): void {
    updateReviewDraft(place.id, () => changes);
    if (postError) {
      clearPostError();
    }
  }

  function submitForm(): void {
    Keyboard.dismiss();
    setHasFailedValidation(!isValid);
    if (isValid) {
      postReview(draft);
    }
  }

  function formatFooterError(): string | null {
    if (hasFailedValidation && !isValid) {
      return t('reviewEditor.invalid');
    }
    return postError && `${translateError(postError)}\n${t('reviewEditor.draftKept')}`;
  }

  return (
    <ScrollScreen
      title={t('reviews.write')}
      footer={
        <PostFooter
          photos={draft.photos}
          isVerified={isVerified}
          isPosting={isPosting}
          isDisabled={pickMutation.isPending}
          errorMessage={formatFooterError()}
          onPost={submitForm}
        />
      }
    >
      <Column gap="lg" collapsable={false} style={{ pointerEvents: isPosting ? 'none' : 'auto' }}>
        <VenueSummary place={place} />
        <StarInput
          stars={draft.stars}
          error={hasFailedValidation ? errors.stars : undefined}
          onChange={(stars) => changeDraft({ stars })}
        />
        <TextField
          multiline
          label={t('reviewEditor.text.label')}
          placeholder={t('reviewEditor.text.placeholder')}
          value={draft.text}
          readOnly={isPosting}
          hint={t(
            length < REVIEW_LIMITS.minTextLength ? 'reviewEditor.text.shortCounter' : 'reviewEditor.text.counter',
            { ...REVIEW_LIMITS, length },
          )}
          error={hasFailedValidation || length > REVIEW_LIMITS.maxTextLength ? errors.text : undefined}
          onChangeText={(text) => changeDraft({ text })}
        />
        <PhotoField
          photos={draft.photos}
          pickMutation={pickMutation}
          error={errors.photos}
          onChange={(photos) => changeDraft({ photos })}
        />
        {verificationCard}
        <Section variant="heading" title={t('reviewEditor.tags.title')} subtitle={t('reviewEditor.tags.hint')}>
          <ChipGroup>
            {VIBE_TAGS.map((tag) => (
              <Chip
                key={tag}
                label={vocabulary.tag[tag]}
                isSelected={draft.tags.includes(tag)}
                onPress={() => changeDraft({ tags: toggleItem(draft.tags, tag) })}
              />
            ))}
          </ChipGroup>
        </Section>
      </Column>
    </ScrollScreen>
  );
}
