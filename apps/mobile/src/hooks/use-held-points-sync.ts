import { useEffect } from 'react';

import { useActiveCodes } from './queries/use-codes';
import { useRefreshRewards, useRewardsSummary } from './queries/use-rewards';

/** Refetches the points when they disagree with the active codes, as after a redemption or an expiry. */
export function useHeldPointsSync(): void {
  const refreshRewards = useRefreshRewards();
  const heldPoints = useActiveCodes().data?.reduce((sum, code) => sum + code.heldPoints, 0);
  const pendingPoints = useRewardsSummary().data?.pendingPoints;
  const isOutdated = heldPoints !== undefined && pendingPoints !== undefined && heldPoints !== pendingPoints;

  useEffect(() => {
    if (isOutdated) {
      refreshRewards();
    }
  }, [isOutdated, refreshRewards]);
}
