import type { Place, Verification } from '@semt/domain';
import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useDeviceServices } from '@/device/device-services';
import { useGuardedAction } from '@/hooks/use-guarded-action';
import { sampleLocation } from '@/lib/location-sampler';
import { invalidateAffectedQueries } from '@/lib/query/invalidation';
import { updateCachedEligibility } from '@/lib/query/update-cached-data';
import { createVerification } from '@/services/reviews.service';

import { useRequestLocation } from './use-request-location';

/** How a check ended, unless its request failed. `explanation` waits for the user before the system's dialog. */
type CheckOutcome = 'verified' | 'explanation' | 'denied' | 'approximate' | 'noReading';

export interface LocationCheck {
  outcome: CheckOutcome | undefined;
  /** The server's refusal, or a failure to reach it. */
  error: Error | null;
  isRunning: boolean;
  /** True while `isRunning`, from the start of the position watch. */
  hasSamplingStarted: boolean;
  /** Starts or repeats the check. After the outcome `explanation` it first asks for the permission. */
  start: () => void;
}

interface CheckOptions {
  /** The user has read the explanation, so the system's permission dialog may open. */
  isExplained: boolean;
  signal: AbortSignal;
}

function applyVerification(queryClient: QueryClient, { placeId, review }: Verification): void {
  updateCachedEligibility(queryClient, placeId, {
    hasFreshVerification: true,
    ...(review && { currentReview: review }),
  });
  invalidateAffectedQueries(queryClient, 'verification');
}

/** Leaving the screen stops the position watch, and sends nothing. */
export function useLocationCheck(place: Place): LocationCheck {
  const queryClient = useQueryClient();
  const { location } = useDeviceServices();
  const { mutateAsync: requestPermission } = useRequestLocation();
  const [hasSamplingStarted, setHasSamplingStarted] = useState(false);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runCheck({ isExplained, signal }: CheckOptions): Promise<CheckOutcome> {
    const permission = await (isExplained ? requestPermission() : location.getPermission());
    if (permission === 'prompt') {
      return isExplained ? 'denied' : 'explanation';
    }
    if (permission !== 'precise') {
      return permission;
    }
    const reading = await sampleLocation(location, place, { signal, onStart: () => setHasSamplingStarted(true) });
    if (!reading || signal.aborted) {
      return 'noReading';
    }
    applyVerification(queryClient, await createVerification(place.id, reading));
    return 'verified';
  }

  const {
    data: outcome,
    error,
    isPending,
    mutate,
  } = useMutation({ mutationFn: runCheck, meta: { hasInlineError: true } });

  const start = useGuardedAction('verify', () => {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    setHasSamplingStarted(false);
    mutate({ isExplained: outcome === 'explanation', signal: abortControllerRef.current.signal });
  });

  return { outcome, error, isRunning: isPending, hasSamplingStarted: isPending && hasSamplingStarted, start };
}
