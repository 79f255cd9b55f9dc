import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '@/components/place-detail/action-tile';
import { Button } from '@/components/ui';
import { useReviewDraft } from '@/store/review-draft-store';

import { useOpenReviewEditor } from './use-open-review-editor';

export function WriteReviewTile({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionTile icon="star-outline" label={t('reviews.tile')} onPress={useOpenReviewEditor('review-tile', placeId)} />
  );
}

export function WriteReviewButton({ placeId, onPress }: { placeId: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const label = t(useReviewDraft(placeId).text ? 'reviews.continueDraft' : 'reviews.write');
  return <Button variant="secondary" icon="create-outline" label={label} onPress={onPress} />;
}
