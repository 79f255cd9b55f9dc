import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetPlaceInList } from '@/hooks/mutations/use-user-lists';
import { useUser } from '@/hooks/queries/use-user';
import { useGuardedAction } from '@/hooks/use-guarded-action';

import { ActionTile } from './action-tile';

export function VisitedTile({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: user } = useUser();
  const mutation = useSetPlaceInList('visited');
  const setVisited = useGuardedAction('visited', (isListed: boolean) => mutation.mutate({ placeId, isListed }));
  const isVisited = mutation.isPending ? mutation.variables.isListed : Boolean(user?.visitedPlaceIds.includes(placeId));

  return (
    <ActionTile
      icon={isVisited ? 'checkmark-circle' : 'footsteps-outline'}
      label={t('profile.visited.action')}
      isSelected={isVisited}
      onPress={() => setVisited(!isVisited)}
    />
  );
}
