import type { ReactNode } from 'react';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { PointsHistory } from '@/components/rewards/points-history';

export default function PointsHistoryScreen(): ReactNode {
  return (
    <SignedInOnly>
      <PointsHistory />
    </SignedInOnly>
  );
}
