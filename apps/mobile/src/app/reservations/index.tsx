import type { ReactNode } from 'react';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { ReservationLists } from '@/components/reservations/reservation-lists';

export default function ReservationsScreen(): ReactNode {
  return (
    <SignedInOnly>
      <ReservationLists />
    </SignedInOnly>
  );
}
