import { useQuery } from '@tanstack/react-query';

import { useDeviceServices } from '@/device/device-services';
import type { PushPermission } from '@/device/push-service';
import { queryKeys } from '@/lib/query/query-keys';

/** Undefined until it is known. A return to the foreground, as from the system settings, reads it again. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useDeviceServices();
  return useQuery({ queryKey: queryKeys.pushPermission, queryFn: () => push.getPermission(), staleTime: 0 }).data;
}
