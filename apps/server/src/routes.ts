import { healthRoutes } from './features/health/health.routes';
import type { Route } from './http/route';

/** Every endpoint of the JSON API. */
export const API_ROUTES: Route[] = [...healthRoutes];
