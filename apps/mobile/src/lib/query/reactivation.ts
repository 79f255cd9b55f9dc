import { focusManager, onlineManager } from '@tanstack/react-query';

/** Calls `listener` at each reconnection and each return to the foreground, until the returned function is called. */
export function subscribeToReactivation(listener: () => void): () => void {
  const unsubscribeFunctions = [focusManager, onlineManager].map((manager) =>
    manager.subscribe((isActive) => isActive && listener()),
  );
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
