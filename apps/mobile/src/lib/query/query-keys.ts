import type { PlaceListQuery } from '@semt/domain';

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
} as const;
