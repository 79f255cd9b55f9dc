import { focusManager, noop, onlineManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '@/lib/query/query-keys';
import { subscribeToReactivation } from '@/lib/query/reactivation';
import { reportDailyVisit } from '@/services/rewards.service';
import { useIsSignedIn } from '@/store/session-store';

import { rewardsSummaryQueryOptions } from './queries/use-rewards';

async function sendVisit(queryClient: QueryClient): Promise<void> {
  // Read first, so that the visit's points are celebrated as new, and no older reply overwrites them.
  const previousSummary = await queryClient.query(rewardsSummaryQueryOptions);
  const summary = await reportDailyVisit();
  queryClient.setQueryData(queryKeys.rewards.summary, summary);
  if (summary.streak.lastDay !== previousSummary.streak.lastDay) {
    await queryClient.invalidateQueries({ queryKey: queryKeys.rewards.all });
  }
}

/** Reports a visit at launch, sign-in, each return to the foreground and each reconnection. A failure is silent. */
export function useDailyVisit(): void {
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    if (!isSignedIn) {
      return;
    }
    function sendVisitIfActive(): void {
      if (focusManager.isFocused() && onlineManager.isOnline()) {
        sendVisit(queryClient).catch(noop);
      }
    }
    sendVisitIfActive();
    return subscribeToReactivation(sendVisitIfActive);
  }, [isSignedIn, queryClient]);
}
