import type { Position } from '@semt/domain';
import { useQuery, useQueryClient, type QueryFunction, type QueryKey } from '@tanstack/react-query';

import { useDeviceServices } from '@/device/device-services';
import { queryKeys } from '@/lib/query/query-keys';
import { readUserLocation, type LocationOffReason, type UserLocation } from '@/lib/user-location';

interface UserLocationState {
  position: Position | null;
  offReason: LocationOffReason | null;
  isPending: boolean;
}

function useLocationQueryOptions(): { queryKey: QueryKey; queryFn: QueryFunction<UserLocation> } {
  const { location } = useDeviceServices();
  return {
    queryKey: queryKeys.userLocation,
    queryFn: ({ client, queryKey }) => readUserLocation(location, client.getQueryData(queryKey)),
  };
}

/** Never shows the permission dialog. A return to the foreground, as from the system settings, reads it again. */
export function useUserLocation(): UserLocationState {
  const { data, isPending } = useQuery({ ...useLocationQueryOptions(), refetchOnWindowFocus: 'always' });
  return { position: null, offReason: null, ...data, isPending };
}

/** Returns a function that reads the position afresh, for use inside a `queryFn` or `mutationFn`. */
export function useFetchUserPosition(): () => Promise<Position | null> {
  const queryClient = useQueryClient();
  const options = useLocationQueryOptions();
  return async () => (await queryClient.query({ ...options, staleTime: 0 })).position;
}
