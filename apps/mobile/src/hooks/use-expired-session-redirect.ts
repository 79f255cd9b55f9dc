import { router } from 'expo-router';
import { useEffect } from 'react';

import { i18n } from '@/i18n/i18n';
import { useSessionStore } from '@/store/session-store';
import { showToast } from '@/store/toast-store';

/** After a 401, closes the account's screens and opens sign-in. */
export function useExpiredSessionRedirect(): void {
  const isExpired = useSessionStore((state) => state.isExpired);

  useEffect(() => {
    if (!isExpired) {
      return;
    }
    useSessionStore.setState({ isExpired: false });
    showToast({ message: i18n.t('errors.unauthenticated') });
    if (router.canDismiss()) {
      router.dismissAll();
    }
    router.navigate('/sign-in');
  }, [isExpired]);
}
