import { router, useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { create } from 'zustand';

import { checkConnection } from '@/lib/check-connection';
import { useIsSignedIn } from '@/store/session-store';

const usePendingActionStore = create<{ actionId: string | null; args: unknown[] }>(() => ({
  actionId: null,
  args: [],
}));

/**
 * Guards an action that writes, or leads to a form that does. Offline it shows "No connection"; a guest is sent to
 * sign-in, and the action runs once they are back on this screen.
 *
 * Sign-in mounts every screen afresh, so the action is found again by `actionId`, which must be unique on its screen.
 * The returned function keeps its identity between renders.
 */
export function useGuardedAction<Args extends unknown[]>(
  actionId: string,
  action: (...args: Args) => void,
  { isAllowedOffline = false } = {},
): (...args: Args) => void {
  const isSignedIn = useIsSignedIn();
  const actionRef = useRef(action);
  useLayoutEffect(() => {
    actionRef.current = action;
  });

  useFocusEffect(
    useCallback(() => {
      const pendingAction = usePendingActionStore.getState();
      if (pendingAction.actionId !== actionId) {
        return;
      }
      usePendingActionStore.setState({ actionId: null, args: [] });
      if (isSignedIn) {
        actionRef.current(...(pendingAction.args as Args));
      }
    }, [actionId, isSignedIn]),
  );

  return useCallback(
    (...args) => {
      const needsConnection = !isSignedIn || !isAllowedOffline;
      if (needsConnection && !checkConnection()) {
        return;
      }
      if (isSignedIn) {
        actionRef.current(...args);
      } else {
        usePendingActionStore.setState({ actionId, args });
        router.navigate('/sign-in');
      }
    },
    [actionId, isSignedIn, isAllowedOffline],
  );
}
