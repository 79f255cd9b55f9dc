import { useActiveCodes } from '@/hooks/queries/use-codes';
import { useReservations } from '@/hooks/queries/use-reservations';
import { useSavedRoutes } from '@/hooks/queries/use-routes';
import { useAccountLocaleSync } from '@/hooks/use-account-locale-sync';
import { useDailyVisit } from '@/hooks/use-daily-visit';
import { useDraftPhotoCleanup } from '@/hooks/use-draft-photo-cleanup';
import { useExpiredSessionRedirect } from '@/hooks/use-expired-session-redirect';
import { useFavouritesSync } from '@/hooks/use-favourites-sync';
import { useHeldPointsSync } from '@/hooks/use-held-points-sync';
import { usePushMessages, usePushRegistration } from '@/hooks/use-push';

/** Runs the hooks that belong to no screen. It is mounted afresh for each session, a guest's too. */
export function SessionEffects(): null {
  useExpiredSessionRedirect();
  useAccountLocaleSync();
  useFavouritesSync();
  usePushRegistration();
  usePushMessages();
  useDailyVisit();
  useHeldPointsSync();
  useDraftPhotoCleanup();
  // Keeps the offline copies current, whichever screen is open.
  useReservations({ period: 'upcoming' });
  useActiveCodes();
  useSavedRoutes();
  return null;
}
