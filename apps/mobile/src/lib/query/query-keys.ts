import type { PlaceListQuery, ReservationListQuery } from '@semt/domain';

/** No key names the account: each account has a QueryClient of its own. */
export const queryKeys = {
  userLocation: ['user-location'],
  home: ['home'],
  user: ['user'],
  userPlaces: (listName: string) => ['user-places', listName] as const,
  authOptions: ['auth-options'],
  appleAvailability: ['apple-availability'],
  places: {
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
} as const;
