import { onlineManager } from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import { showToast } from '@/store/toast-store';

/** Returns whether the phone is online, and shows "No connection" when it is not. */
export function checkConnection(): boolean {
  const isOnline = onlineManager.isOnline();
  if (!isOnline) {
    showToast({ message: i18n.t('errors.no_connection'), tone: 'error' });
  }
  return isOnline;
}
