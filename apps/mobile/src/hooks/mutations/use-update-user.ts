import type { UpdateUserBody, User } from '@semt/domain';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { queryKeys } from '@/lib/query/query-keys';
import { updateCachedUser } from '@/lib/query/update-cached-user';
import { updateUser } from '@/services/user.service';

export function useUpdateUser({ hasInlineError = false } = {}): UseMutationResult<User, Error, UpdateUserBody> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateUser,
    // Serial, so that an earlier reply cannot overwrite a later one.
    scope: { id: 'user' },
    meta: { hasInlineError },
    onSuccess(user, { locale, tasteTags }) {
      updateCachedUser(queryClient, () => user);
      if (locale) {
        // The server words its texts in the account's locale.
        void queryClient.invalidateQueries();
      } else if (tasteTags) {
        void queryClient.invalidateQueries({ queryKey: queryKeys.home });
      }
    },
  });
}
