import { noop } from '@tanstack/react-query';
import { z } from 'zod';

import type { PushRegistration, PushService } from '@/device/push-service';
import { subscribeToReactivation } from '@/lib/query/reactivation';
import { savePushToken } from '@/services/push.service';
import { createPersistedStore } from '@/store/persisted-store';

/** `isRegistered` outlives the session, because the server never learns of a sign-out without a connection. */
export const usePushRegistrationStore = createPersistedStore({
  name: 'push-registration',
  version: 1,
  scope: 'device',
  schema: z.object({ isRegistered: z.boolean() }),
  initialState: { isRegistered: false },
});

/** Runs `task` now and at each reactivation. The app works without pushes, so a failure is silent. */
function runWithRetries(task: () => Promise<void>): { run(): void; stop(): void } {
  const runTask = (): void => void task().catch(noop);
  runTask();
  return { run: runTask, stop: subscribeToReactivation(runTask) };
}

/** Uploads the device's token, and each rotated one, until the returned function is called. */
export function startTokenUpload(push: PushService): () => void {
  let registration: PushRegistration | undefined;
  let uploadedToken: string | undefined;
  let isStopped = false;

  const upload = runWithRetries(async () => {
    registration ??= await push.register();
    const { token } = registration;
    if (!isStopped && token !== uploadedToken) {
      usePushRegistrationStore.setState({ isRegistered: true });
      await savePushToken(registration);
      uploadedToken = token;
    }
  });
  const unsubscribeFromToken = push.onTokenChange((nextRegistration) => {
    if (nextRegistration.token !== registration?.token) {
      registration = nextRegistration;
      upload.run();
    }
  });

  return () => {
    isStopped = true;
    upload.stop();
    unsubscribeFromToken();
  };
}

/** Tries to invalidate the device's token, until the returned function is called. */
export function startTokenRemoval(push: PushService): () => void {
  return runWithRetries(async () => {
    await push.unregister();
    usePushRegistrationStore.setState({ isRegistered: false });
  }).stop;
}
