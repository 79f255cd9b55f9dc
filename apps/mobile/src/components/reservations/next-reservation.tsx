import { isUpcomingReservation } from '@semt/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui';
import { useReservations } from '@/hooks/queries/use-reservations';
import { useNow } from '@/hooks/use-now';

import { ReservationCard } from './reservation-card';

export function NextReservation(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  // A stored list can begin with a reservation that is over.
  const reservation = useReservations({ period: 'upcoming' }).data?.find((item) => isUpcomingReservation(item, now));

  if (!reservation) {
    return null;
  }
  return (
    <Section
      title={t('reservations.next')}
      action={{ label: t('reservations.seeAll'), onPress: () => router.navigate('/reservations') }}
    >
      <ReservationCard reservation={reservation} />
    </Section>
  );
}
