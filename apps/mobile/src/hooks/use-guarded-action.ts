import { router, useFocusEffect, useRoute } from 'expo-router';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { create } from 'zustand';

import { checkConnection } from '@/lib/check-connection';
import { subscribeToSignOut, useIsSignedIn } from '@/store/session-store';

const usePendingActionStore = create<{ actionKey: string | null; args: unknown[] }>(() => ({
  actionKey: null,
  args: [],
}));

function clearPendingAction(): void {
  usePendingActionStore.setState(usePendingActionStore.getInitialState());
}

subscribeToSignOut(clearPendingAction);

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
  // The route's key keeps an action that was never resumed from running on another place's screen.
  const actionKey = `${useRoute().key}/${actionId}`;
  const actionRef = useRef(action);
  useLayoutEffect(() => {
    actionRef.current = action;
  });

  useFocusEffect(
    useCallback(() => {
      const pendingAction = usePendingActionStore.getState();
      if (pendingAction.actionKey !== actionKey) {
        return;
      }
      clearPendingAction();
      if (isSignedIn) {
        actionRef.current(...(pendingAction.args as Args));
      }
    }, [actionKey, isSignedIn]),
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
        usePendingActionStore.setState({ actionKey, args });
        router.navigate('/sign-in');
      }
    },
    [actionKey, isSignedIn, isAllowedOffline],
  );
}
