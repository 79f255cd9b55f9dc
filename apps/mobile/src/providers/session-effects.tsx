import { useExpiredSessionRedirect } from '@/hooks/use-expired-session-redirect';

/** Runs the hooks that belong to no screen. It is mounted afresh for each session, a guest's too. */
export function SessionEffects(): null {
  useExpiredSessionRedirect();
  return null;
}
