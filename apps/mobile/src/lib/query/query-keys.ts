import type { PlaceListQuery, ReservationListQuery } from '@semt/domain';

/** No key names the account: each account has a QueryClient of its own. */
export const queryKeys = {
  userLocation: ['user-location'],
  home: ['home'],
  user: ['user'],
  userPlaces: {
    all: ['user-places'],
    list: (listName: string) => ['user-places', listName] as const,
  },
  authOptions: ['auth-options'],
  appleAvailability: ['apple-availability'],
  places: {
    all: ['places'],
    list: (query: PlaceListQuery) => ['places', 'list', query] as const,
    detail: (placeId: string) => ['places', 'detail', placeId] as const,
    menu: (placeId: string) => ['places', 'menu', placeId] as const,
  },
  pushPermission: ['push-permission'],
  reservations: {
    all: ['reservations'],
    list: (query: ReservationListQuery) => ['reservations', 'list', query] as const,
    detail: (reservationId: string) => ['reservations', 'detail', reservationId] as const,
    slots: (placeId: string, date: string) => ['reservations', 'slots', placeId, date] as const,
  },
  reviews: {
    all: ['reviews'],
    list: (placeId: string) => ['reviews', 'list', placeId] as const,
    summary: (placeId: string) => ['reviews', 'summary', placeId] as const,
    eligibility: (placeId: string) => ['reviews', 'eligibility', placeId] as const,
    own: ['reviews', 'own'],
    blockedUsers: ['reviews', 'blocked-users'],
  },
  routes: {
    all: ['routes'],
    list: ['routes', 'list'],
    detail: (routeId: string) => ['routes', 'detail', routeId] as const,
  },
  rewards: {
    /** Invalidate it after anything that can change points, badges or codes. */
    all: ['rewards'],
    summary: ['rewards', 'summary'],
    badges: ['rewards', 'badges'],
    history: ['rewards', 'history'],
    activeCodes: ['rewards', 'active-codes'],
    pastCodes: ['rewards', 'past-codes'],
    code: (codeId: string) => ['rewards', 'code', codeId] as const,
  },
  campaigns: {
    list: ['campaigns', 'list'],
    detail: (campaignId: string) => ['campaigns', 'detail', campaignId] as const,
  },
} as const;
