import { placeSummarySchema, ROUTE_LIMITS, type PlaceSummary } from '@semt/domain';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/use-now';
import { appendStop, getDefaultSchedule } from '@/lib/route-editing';
import { openRouteDraft } from '@/lib/route-navigation';
import { NEW_DRAFT_ID, setRouteDraft, useRouteDraft } from '@/store/route-draft-store';
import { showToast } from '@/store/toast-store';

interface AddToRoute {
  label: string;
  isInRoute: boolean;
  /** Opens the draft if the place is already in it. */
  addToRoute: () => void;
}

export function useAddToRoute(place: PlaceSummary, { hasConfirmationToast = false } = {}): AddToRoute {
  const { t } = useTranslation();
  const now = useNow();
  const draft = useRouteDraft(NEW_DRAFT_ID);
  const stops = draft?.stops ?? [];
  const isInRoute = stops.some(({ placeId }) => placeId === place.id);

  function addToRoute(): void {
    const action = { label: t('routes.add.view'), onPress: openRouteDraft };
    if (stops.length >= ROUTE_LIMITS.maxStopCount) {
      showToast({ message: t('routes.add.full', { limit: ROUTE_LIMITS.maxStopCount }), action });
      return;
    }
    const { date, start } = getDefaultSchedule(now);
    setRouteDraft(NEW_DRAFT_ID, {
      date: draft && stops.length > 0 ? draft.date : date,
      // Parsing drops the fields that only Place Detail needs.
      stops: appendStop(stops, placeSummarySchema.parse(place), start),
    });
    if (hasConfirmationToast) {
      showToast({ message: t('routes.add.done'), tone: 'success', action });
    }
  }

  return isInRoute
    ? { isInRoute, label: t('routes.add.added'), addToRoute: openRouteDraft }
    : { isInRoute, label: t('routes.add.action'), addToRoute };
}
