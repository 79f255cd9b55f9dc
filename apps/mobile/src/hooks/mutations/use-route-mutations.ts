import type { PlannedRoute, PlanRouteBody, SavedRoute } from '@semt/domain';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useRefreshRewards } from '@/hooks/queries/use-rewards';
import { useFetchUserPosition } from '@/hooks/queries/use-user-location';
import { i18n } from '@/i18n/i18n';
import { queryKeys } from '@/lib/query/query-keys';
import { planRoute } from '@/services/assistant.service';
import { createRoute, deleteRoute, replaceRoute } from '@/services/routes.service';
import { NEW_DRAFT_ID, setRouteDraft, type RouteDraft } from '@/store/route-draft-store';
import { showToast } from '@/store/toast-store';

export function usePlanRoute(): UseMutationResult<PlannedRoute, Error, PlanRouteBody> {
  const fetchUserPosition = useFetchUserPosition();
  return useMutation({
    mutationFn: async (body) => planRoute({ ...body, ...(await fetchUserPosition()) }),
    meta: { hasInlineError: true },
  });
}

export function useSaveRoute(draftId: string): UseMutationResult<SavedRoute, Error, RouteDraft> {
  const queryClient = useQueryClient();
  const refreshRewards = useRefreshRewards();
  return useMutation({
    mutationFn: (draft) =>
      draftId === NEW_DRAFT_ID ? createRoute(draft, draft.idempotencyKey) : replaceRoute(draftId, draft),
    meta: { hasInlineError: true },
    onSuccess(route) {
      queryClient.setQueryData(queryKeys.routes.detail(route.id), route);
      setRouteDraft(draftId, undefined);
      showToast({ message: i18n.t('routes.editor.saved'), tone: 'success' });
      refreshRewards();
    },
    // A request that timed out may have taken effect.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.routes.list }),
  });
}

export function useDeleteRoute(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteRoute,
    onSuccess(_result, routeId) {
      setRouteDraft(routeId, undefined);
      showToast({ message: i18n.t('routes.saved.deleted') });
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.routes.list }),
  });
}
