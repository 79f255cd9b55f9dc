import type { PushData } from '@semt/domain';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDeviceServices } from '@/device/device-services';
import { getCodePath, getReservationPath } from '@/lib/navigation';
import { startTokenRemoval, startTokenUpload, usePushRegistrationStore } from '@/lib/push-token-sync';
import { invalidateAffectedQueries } from '@/lib/query/invalidation';
import { useIsSignedIn } from '@/store/session-store';

import { usePushPermission } from './queries/use-push-permission';

/** Keeps the device registered while a user is signed in and allows notifications. It never asks for permission. */
export function usePushRegistration(): void {
  const { push } = useDeviceServices();
  const isSignedIn = useIsSignedIn();
  const needsUpload = usePushPermission() === 'granted' && isSignedIn;
  const needsRemoval = usePushRegistrationStore((state) => state.isRegistered) && !isSignedIn;

  useEffect(() => (needsUpload ? startTokenUpload(push) : undefined), [needsUpload, push]);
  useEffect(() => (needsRemoval ? startTokenRemoval(push) : undefined), [needsRemoval, push]);
}

function getPushPath(data: PushData): string {
  return 'reservationId' in data ? getReservationPath(data.reservationId) : getCodePath(data.codeId);
}

export function usePushMessages(): void {
  const { push } = useDeviceServices();
  const isSignedIn = useIsSignedIn();
  const queryClient = useQueryClient();

  // A guest subscribes too, so that a tap is consumed instead of reaching the next account.
  useEffect(
    () =>
      push.onMessage(({ data, isTapped }) => {
        invalidateAffectedQueries(queryClient, 'reservationStatus');
        if (isTapped && isSignedIn) {
          router.navigate(getPushPath(data));
        }
      }),
    [isSignedIn, push, queryClient],
  );
}
