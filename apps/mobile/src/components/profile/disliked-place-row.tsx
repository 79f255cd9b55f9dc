import type { PlaceSummary } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceRow } from '@/components/places/place-row';
import { usePlaceText } from '@/components/places/use-place-text';
import { IconButton } from '@/components/ui';
import { useSetPlaceInList } from '@/hooks/mutations/use-user-lists';

export function DislikedPlaceRow({ place }: { place: PlaceSummary }): ReactNode {
  const { t } = useTranslation();
  const name = usePlaceText().formatName(place);
  const { mutate: setDisliked } = useSetPlaceInList('disliked-places');

  return (
    <PlaceRow
      place={place}
      action={
        <IconButton
          icon="close"
          label={t('profile.dislikes.restoreNamed', { name })}
          onPress={() => setDisliked({ placeId: place.id, isListed: false })}
        />
      }
    />
  );
}
