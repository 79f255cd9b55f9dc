import { appleSignInRoutes } from './features/apple-sign-in/apple-sign-in.routes';
import { assistantRoutes } from './features/assistant/assistant.routes';
import { campaignRoutes } from './features/campaigns/campaigns.routes';
import { codeRoutes } from './features/codes/codes.routes';
import { healthRoutes } from './features/health/health.routes';
import { homeRoutes } from './features/home/home.routes';
import { placeRoutes } from './features/places/places.routes';
import { pushRoutes } from './features/push/push.routes';
import { redemptionRoutes } from './features/redemptions/redemptions.routes';
import { rewardRoutes } from './features/rewards/rewards.routes';
import { savedRouteRoutes } from './features/routes/routes.routes';
import { signInRoutes } from './features/sign-in/sign-in.routes';
import { userPlaceRoutes } from './features/user-places/user-places.routes';
import { userRoutes } from './features/users/users.routes';
import { staffMenuRoutes } from './features/menus/staff-menu.routes';
import { reservationRoutes } from './features/reservations/reservations.routes';
import { roleRoutes } from './features/roles/roles.routes';
import { venueRoutes } from './features/venues/venues.routes';
import { blockRoutes } from './features/blocks/blocks.routes';
import { moderationRoutes } from './features/moderation/moderation.routes';
import { photoRoutes } from './features/photos/photos.routes';
import { reviewRoutes } from './features/reviews/reviews.routes';
import { verificationRoutes } from './features/verifications/verifications.routes';
import type { Route } from './http/route';

/** Every endpoint of the JSON API. */
export const API_ROUTES: Route[] = [
  ...healthRoutes,
  ...homeRoutes,
  ...placeRoutes,
  ...signInRoutes,
  ...appleSignInRoutes,
  ...userRoutes,
  ...userPlaceRoutes,
  ...pushRoutes,
  ...campaignRoutes,
  ...codeRoutes,
  ...redemptionRoutes,
  ...rewardRoutes,
  ...reservationRoutes,
  ...roleRoutes,
  ...venueRoutes,
  ...staffMenuRoutes,
  ...reviewRoutes,
  ...verificationRoutes,
  ...photoRoutes,
  ...moderationRoutes,
  ...blockRoutes,
  ...assistantRoutes,
  ...savedRouteRoutes,
];
