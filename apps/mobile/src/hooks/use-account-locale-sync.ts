import { useEffect } from 'react';

import { useLocale } from '@/i18n/use-locale';

import { useUpdateUser } from './mutations/use-update-user';
import { useUser } from './queries/use-user';

/** Keeps the account's locale, which words reasons, mails and pushes, equal to the app's language. */
export function useAccountLocaleSync(): void {
  const locale = useLocale();
  const { data: user, dataUpdatedAt } = useUser();
  const { mutate: updateUser } = useUpdateUser({ hasInlineError: true });
  const isOutdated = user !== undefined && user.locale !== locale;

  // `dataUpdatedAt` repeats a failed update after the next successful read of the profile.
  useEffect(() => {
    if (isOutdated) {
      updateUser({ locale });
    }
  }, [isOutdated, locale, dataUpdatedAt, updateUser]);
}
