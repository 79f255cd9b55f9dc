import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Touchable } from '@/components/ui';
import { useIsSignedIn } from '@/store/session-store';

import { PointsCard, SummaryState } from './points-card';

export function HomePointsCard(): ReactNode {
  if (!useIsSignedIn()) {
    return null;
  }
  return (
    <SummaryState>
      {(summary) => (
        <Touchable onPress={() => router.navigate('/rewards')}>
          <PointsCard summary={summary} />
        </Touchable>
      )}
    </SummaryState>
  );
}
