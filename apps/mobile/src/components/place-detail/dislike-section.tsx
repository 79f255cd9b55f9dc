import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui';
import { useDislikePlace } from '@/hooks/mutations/use-user-lists';
import { useUser } from '@/hooks/queries/use-user';
import { useGuardedAction } from '@/hooks/use-guarded-action';

export function DislikeSection({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const isDisliked = useUser().data?.dislikedPlaceIds.includes(placeId);
  const mutation = useDislikePlace();
  const setDisliked = useGuardedAction('dislike', (isListed: boolean) => mutation.mutate({ placeId, isListed }));

  if (isDisliked) {
    const action = { label: t('profile.dislikes.restore'), onPress: () => setDisliked(false) };
    return <Banner icon="eye-off-outline" message={t('profile.dislikes.active')} action={action} />;
  }
  return (
    <Button
      variant="plain"
      icon="eye-off-outline"
      label={t('profile.dislikes.title')}
      isLoading={mutation.isPending}
      onPress={() => setDisliked(true)}
    />
  );
}
