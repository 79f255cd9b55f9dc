import type { Place } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OpeningStatusBadge } from '@/components/places/opening-status';
import { PlaceRating } from '@/components/places/place-rating';
import { usePlaceText } from '@/components/places/use-place-text';
import { Badge, Banner, Column, Row, Text } from '@/components/ui';
import { useUserLocation } from '@/hooks/queries/use-user-location';

import { OccupancyCard } from './occupancy-card';

export function PlaceHeadline({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { formatName, formatSubtitle, formatDistanceFrom } = usePlaceText();
  const name = formatName(place);
  const distance = formatDistanceFrom(useUserLocation().position, place);

  return (
    <>
      {place.isArchived && <Banner tone="warning" message={t('place.archived')} />}
      <Column>
        <Column gap="xxs">
          <Text role="heading" variant="display">
            {name}
          </Text>
          {/* Signs and taxi drivers use the Turkish name. */}
          {name !== place.name && <Text variant="bodyStrong">{place.name}</Text>}
          <Text color="textMuted">{formatSubtitle(place)}</Text>
        </Column>
        <Row wrap>
          <PlaceRating place={place} />
          <OpeningStatusBadge hours={place.hours} />
          {distance !== undefined && <Badge icon="location-outline" label={distance} />}
        </Row>
      </Column>
      {place.features.occupancy && <OccupancyCard occupancy={place.occupancy} />}
    </>
  );
}
