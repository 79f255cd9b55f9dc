import { useAccountLocaleSync } from '@/hooks/use-account-locale-sync';
import { useExpiredSessionRedirect } from '@/hooks/use-expired-session-redirect';
import { useFavouritesSync } from '@/hooks/use-favourites-sync';

/** Runs the hooks that belong to no screen. It is mounted afresh for each session, a guest's too. */
export function SessionEffects(): null {
  useExpiredSessionRedirect();
  useAccountLocaleSync();
  useFavouritesSync();
  return null;
}
