import type { Place } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WriteReviewTile } from '@/components/reviews/write-review-controls';
import { AddToRouteTile } from '@/components/routes/add-to-route-tile';
import { Row } from '@/components/ui';
import { openDirections } from '@/lib/external-links';

import { ActionTile } from './action-tile';
import { VisitedTile } from './visited-tile';

export function PlaceActions({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap align="stretch">
      <ActionTile icon="navigate-outline" label={t('place.directions')} onPress={() => openDirections(place)} />
      <AddToRouteTile place={place} />
      <VisitedTile placeId={place.id} />
      {!place.isArchived && <WriteReviewTile placeId={place.id} />}
    </Row>
  );
}
