import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { ReservationFormLoader } from '@/components/reservations/reservation-form-loader';

export default function ReserveScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly>
      <ReservationFormLoader key={id} placeId={id} />
    </SignedInOnly>
  );
}
