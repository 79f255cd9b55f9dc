import type { Place } from '@semt/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ScreenFooter } from '@/components/ui';
import { usePlaceDetail } from '@/hooks/queries/use-places';
import { useGuardedAction } from '@/hooks/use-guarded-action';
import { getPlacePath } from '@/lib/navigation';
import { isReservable } from '@/lib/reservation-slots';

function ReserveButton({ placeId, label }: { placeId: string; label: string }): ReactNode {
  const openForm = useGuardedAction('reserve', () => router.navigate(`${getPlacePath(placeId)}/reserve`));
  return <Button icon="calendar-outline" label={label} onPress={openForm} />;
}

export function ReserveFooter({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  if (!isReservable(place)) {
    return null;
  }
  return (
    <ScreenFooter>
      <ReserveButton placeId={place.id} label={t('reservations.reserve')} />
    </ScreenFooter>
  );
}

/** Reads the place, because the venue may have switched reservations off since. */
export function ReserveAgainButton({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: place } = usePlaceDetail(placeId);
  return place && isReservable(place) && <ReserveButton placeId={placeId} label={t('reservations.reserveAgain')} />;
}
