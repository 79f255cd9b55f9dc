import type { User } from '@semt/domain';
import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from './query-keys';

/** Shows a change that the server has accepted. A read in flight may predate the change, so it is restarted. */
export function updateCachedUser(queryClient: QueryClient, getChanges: (user: User) => Partial<User>): void {
  const queryKey = queryKeys.user;
  const isFetching = queryClient.isFetching({ queryKey }) > 0;
  void queryClient.cancelQueries({ queryKey }, { revert: false, silent: true });
  const updatedUser = queryClient.setQueryData<User>(queryKey, (user) => user && { ...user, ...getChanges(user) });
  if (isFetching || !updatedUser) {
    void queryClient.refetchQueries({ queryKey });
  }
}
