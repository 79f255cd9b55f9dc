import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { PlaceListSkeleton } from '@/components/places/place-list-skeleton';
import { DislikedPlaceRow } from '@/components/profile/disliked-place-row';
import { DislikedTags } from '@/components/profile/disliked-tags';
import { Column, EmptyState, PagedList, Screen, SectionHeader, Text } from '@/components/ui';
import { useUser } from '@/hooks/queries/use-user';
import { useUserPlaces } from '@/hooks/queries/use-user-places';

export default function DislikesScreen(): ReactNode {
  const { t } = useTranslation();
  const placesQuery = useUserPlaces('disliked-places');
  const tags = useUser().data?.dislikedTags ?? [];
  const hasTags = tags.length > 0;
  const hasPlaces = Boolean(placesQuery.data?.length);

  return (
    <SignedInOnly>
      <Screen title={t('profile.dislikes.title')}>
        <PagedList
          query={placesQuery}
          header={
            (hasTags || hasPlaces) && (
              <Column gap="lg">
                <Text color="textMuted">{t('profile.dislikes.note')}</Text>
                {hasTags && <DislikedTags tags={tags} />}
                {hasPlaces && <SectionHeader variant="heading" title={t('profile.dislikes.places')} />}
              </Column>
            )
          }
          renderItem={({ item }) => <DislikedPlaceRow place={item} />}
          skeleton={<PlaceListSkeleton />}
          errorTitle={t('profile.listErrorTitle')}
          empty={
            !hasTags && (
              <EmptyState
                icon="eye-off-outline"
                title={t('profile.dislikes.emptyTitle')}
                message={t('profile.dislikes.emptyMessage')}
              />
            )
          }
        />
      </Screen>
    </SignedInOnly>
  );
}
