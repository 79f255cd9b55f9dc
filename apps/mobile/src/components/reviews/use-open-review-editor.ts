import { router } from 'expo-router';

import { useGuardedAction } from '@/hooks/use-guarded-action';
import { getPlacePath } from '@/lib/navigation';

/** `actionId` tells apart the controls of one screen, as in `useGuardedAction`. */
export function useOpenReviewEditor(actionId: string, placeId: string): () => void {
  return useGuardedAction(actionId, () => router.navigate(`${getPlacePath(placeId)}/review`));
}
