import { appleSignInRoutes } from './features/apple-sign-in/apple-sign-in.routes';
import { healthRoutes } from './features/health/health.routes';
import { homeRoutes } from './features/home/home.routes';
import { signInRoutes } from './features/sign-in/sign-in.routes';
import { userRoutes } from './features/users/users.routes';
import { placeRoutes } from './features/places/places.routes';
import { pushRoutes } from './features/push/push.routes';
import type { Route } from './http/route';

/** Every endpoint of the JSON API. */
export const API_ROUTES: Route[] = [
  ...healthRoutes,
  ...homeRoutes,
  ...placeRoutes,
  ...signInRoutes,
  ...appleSignInRoutes,
  ...userRoutes,
  ...pushRoutes,
];
