import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/device/device-services';
import type { LocationPermission } from '@/device/location-service';

/** Shows the system's permission dialog, then reloads whatever may depend on the position. */
export function useRequestLocation(): UseMutationResult<LocationPermission, Error, void> {
  const { location } = useDeviceServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => location.requestPermission(),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
