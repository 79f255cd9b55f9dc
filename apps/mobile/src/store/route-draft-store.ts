import { plannedRouteSchema, type PlannedRoute } from '@semt/domain';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { i18n } from '@/i18n/i18n';

import { createPersistedStore } from './persisted-store';
import { hideToast, showToast } from './toast-store';

/** The draft of a route that was never saved. The edits of a saved route are a separate draft, under the route's id. */
export const NEW_DRAFT_ID = 'new';

// The key is stored, so that a save that timed out creates no second route even when it is repeated after a restart.
const draftSchema = plannedRouteSchema.extend({ idempotencyKey: z.string() });
export type RouteDraft = z.infer<typeof draftSchema>;

const useRouteDraftStore = createPersistedStore({
  name: 'route-drafts',
  version: 1,
  scope: 'account',
  schema: z.object({ drafts: z.record(z.string(), draftSchema.optional()) }),
  initialState: { drafts: {} },
});

export function useRouteDraft(draftId: string): RouteDraft | undefined {
  return useRouteDraftStore(({ drafts }) => drafts[draftId]);
}

/** An undefined `route` deletes the draft. */
export function setRouteDraft(draftId: string, route: PlannedRoute | undefined): void {
  const draft = route && { date: route.date, stops: route.stops, idempotencyKey: randomUUID() };
  // The Undo of an earlier change would also revert this one.
  hideToast();
  useRouteDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draftId]: draft } }));
}

export function setRouteDraftWithUndo(draftId: string, route: PlannedRoute | undefined, message: string): void {
  const previousDraft = useRouteDraftStore.getState().drafts[draftId];
  setRouteDraft(draftId, route);
  showToast({
    message,
    action: { label: i18n.t('common.undo'), onPress: () => setRouteDraft(draftId, previousDraft) },
  });
}
