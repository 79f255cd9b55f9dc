import type { Place } from '@semt/domain';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSkeletons, QueryFallback, ScrollScreen } from '@/components/ui';
import { usePlaceDetail } from '@/hooks/queries/use-places';
import { getPlacePath } from '@/lib/navigation';
import { isReservable } from '@/lib/reservation-slots';

import { ReservationForm } from './reservation-form';

function FormOrRedirect({ place }: { place: Place }): ReactNode {
  // A form that is already open keeps its input when the feature is switched off, and shows the server's refusal.
  const [wasReservable] = useState(isReservable(place));
  return wasReservable ? <ReservationForm place={place} /> : <Redirect href={getPlacePath(place.id)} />;
}

export function ReservationFormLoader({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const placeQuery = usePlaceDetail(placeId);

  if (placeQuery.data) {
    return <FormOrRedirect place={placeQuery.data} />;
  }
  return (
    <ScrollScreen title={t('reservations.form.title')}>
      <QueryFallback
        query={placeQuery}
        skeleton={<CardSkeletons heights={[64, 80, 220]} />}
        errorTitle={t('reservations.form.errorTitle')}
      />
    </ScrollScreen>
  );
}
