import { router } from 'expo-router';

export const ROUTE_DRAFT_PATH = '/routes/draft';

export type PlannerParams = {
  /** The chat exchange whose criteria the plan follows. */
  exchangeId?: string;
  /** `immediate` submits the form as it opens, unless the plan would replace a draft. */
  submission?: 'immediate';
};

export function openPlanner(params: PlannerParams = {}): void {
  router.navigate({ pathname: '/routes/plan', params });
}

export function openRouteDraft(): void {
  router.navigate(ROUTE_DRAFT_PATH);
}

export function getSavedRoutePath(routeId: string): string {
  return `/routes/${routeId}`;
}
