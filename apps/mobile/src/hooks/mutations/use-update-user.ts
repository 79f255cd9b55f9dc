import type { UpdateUserBody, User } from '@semt/domain';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { invalidateAffectedQueries } from '@/lib/query/invalidation';
import { queryKeys } from '@/lib/query/query-keys';
import { updateCachedUser } from '@/lib/query/update-cached-data';
import { updateUser } from '@/services/user.service';

export function useUpdateUser({ hasInlineError = false } = {}): UseMutationResult<User, Error, UpdateUserBody> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateUser,
    // Serial, so that an earlier reply cannot overwrite a later one.
    scope: { id: 'user' },
    meta: { hasInlineError },
    onSuccess({ displayName, tasteTags, locale, notificationSettings }, changes) {
      updateCachedUser(queryClient, () => ({ displayName, tasteTags, locale, notificationSettings }));
      if (changes.locale) {
        // The server words its texts in the account's locale.
        void queryClient.invalidateQueries();
      }
      if (changes.displayName !== undefined) {
        invalidateAffectedQueries(queryClient, 'displayName');
      }
      if (changes.tasteTags) {
        void queryClient.invalidateQueries({ queryKey: queryKeys.home });
      }
    },
  });
}
