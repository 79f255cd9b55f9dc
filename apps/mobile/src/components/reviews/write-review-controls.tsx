import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '@/components/place-detail/action-tile';
import { Button } from '@/components/ui';
import { useGuardedAction } from '@/hooks/use-guarded-action';
import { getPlacePath } from '@/lib/navigation';
import { useReviewDraft } from '@/store/review-draft-store';

function useOpenEditor(actionId: string, placeId: string): () => void {
  return useGuardedAction(actionId, () => router.navigate(`${getPlacePath(placeId)}/review`));
}

export function WriteReviewTile({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  return <ActionTile icon="star-outline" label={t('reviews.tile')} onPress={useOpenEditor('review-tile', placeId)} />;
}

export function WriteReviewButton({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const label = t(useReviewDraft(placeId).text ? 'reviews.continueDraft' : 'reviews.write');
  return (
    <Button variant="secondary" icon="create-outline" label={label} onPress={useOpenEditor('review-button', placeId)} />
  );
}
