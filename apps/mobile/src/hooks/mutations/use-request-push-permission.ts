import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/device/device-services';
import type { PushPermission } from '@/device/push-service';
import { queryKeys } from '@/lib/query/query-keys';

export function useRequestPushPermission(): UseMutationResult<PushPermission, Error, void> {
  const { push } = useDeviceServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.pushPermission }),
  });
}
