import type { PlaceSummary } from '@semt/domain';
import type { ReactNode } from 'react';

import { ActionTile } from '@/components/place-detail/action-tile';
import { useGuardedAction } from '@/hooks/use-guarded-action';

import { useAddToRoute } from './use-add-to-route';

export function AddToRouteTile({ place }: { place: PlaceSummary }): ReactNode {
  const { label, isInRoute, addToRoute } = useAddToRoute(place, { hasConfirmationToast: true });
  const addWhenSignedIn = useGuardedAction('add-to-route', addToRoute, { isAllowedOffline: true });

  return <ActionTile icon="map-outline" label={label} isSelected={isInRoute} onPress={addWhenSignedIn} />;
}
