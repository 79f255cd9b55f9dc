import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { ReservationDetail } from '@/components/reservations/reservation-detail';

export default function ReservationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly>
      <ReservationDetail key={id} reservationId={id} />
    </SignedInOnly>
  );
}
