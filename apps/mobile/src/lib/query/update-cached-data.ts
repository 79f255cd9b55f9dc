import type { ReviewEligibility, User } from '@semt/domain';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { queryKeys } from './query-keys';

/** Shows a change that the server has accepted. A read in flight may predate the change, so it is restarted. */
export function updateCachedData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  const isFetching = queryClient.isFetching({ queryKey }) > 0;
  void queryClient.cancelQueries({ queryKey }, { revert: false, silent: true });
  const updatedData = queryClient.setQueryData<Data>(queryKey, (data) => data && update(data));
  if (isFetching || !updatedData) {
    void queryClient.refetchQueries({ queryKey });
  }
}

export function updateCachedUser(queryClient: QueryClient, getChanges: (user: User) => Partial<User>): void {
  updateCachedData<User>(queryClient, queryKeys.user, (user) => ({ ...user, ...getChanges(user) }));
}

export function updateCachedEligibility(
  queryClient: QueryClient,
  placeId: string,
  changes: Partial<ReviewEligibility>,
): void {
  const queryKey = queryKeys.reviews.eligibility(placeId);
  updateCachedData<ReviewEligibility>(queryClient, queryKey, (eligibility) => ({ ...eligibility, ...changes }));
}
