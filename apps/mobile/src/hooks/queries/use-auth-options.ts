import { authOptionsSchema, type AuthOptions } from '@semt/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/device/device-services';
import { queryKeys } from '@/lib/query/query-keys';
import { getAuthOptions } from '@/services/auth.service';

export function useAuthOptions(): UseQueryResult<AuthOptions> {
  return useQuery({
    queryKey: queryKeys.authOptions,
    queryFn: getAuthOptions,
    meta: { offline: { schema: authOptionsSchema } },
  });
}

/** True when both the phone and the server support it. */
export function useIsAppleSignInOffered(): boolean {
  const { appleSignIn } = useDeviceServices();
  const { data: authOptions } = useAuthOptions();
  const { data: isAvailable } = useQuery({
    queryKey: queryKeys.appleAvailability,
    queryFn: () => appleSignIn.isAvailable(),
  });
  return Boolean(isAvailable && authOptions?.isAppleSignInEnabled);
}
