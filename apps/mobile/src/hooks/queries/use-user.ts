import { userSchema, type User } from '@semt/domain';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/lib/query/query-keys';
import { getUser } from '@/services/user.service';
import { useIsSignedIn } from '@/store/session-store';

export const userQueryOptions = queryOptions({
  queryKey: queryKeys.user,
  queryFn: getUser,
  refetchOnReconnect: 'always',
  meta: { offline: { schema: userSchema } },
});

/** Has no data for a guest. */
export function useUser(): UseQueryResult<User> {
  return useQuery({ ...userQueryOptions, enabled: useIsSignedIn() });
}
