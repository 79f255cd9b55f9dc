import type { Code, CodeStatus } from '@semt/domain';
import { useSyncExternalStore } from 'react';

import type { IconName } from '@/components/ui';
import { useServerClockStore } from '@/store/server-clock-store';
import type { Tone } from '@/theme/colors';

const EXPIRY_CHECK_INTERVAL_MS = 500;

export const CODE_STATUS_STYLES: Record<CodeStatus, { tone: Tone; icon: IconName }> = {
  active: { tone: 'success', icon: 'radio-button-on' },
  redeemed: { tone: 'success', icon: 'checkmark-circle' },
  expired: { tone: 'warning', icon: 'time' },
  cancelled: { tone: 'error', icon: 'close-circle' },
};

function subscribeToExpiryChecks(checkExpiry: () => void): () => void {
  const timer = setInterval(checkExpiry, EXPIRY_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** An active code turns expired on the server's clock, offline too. It renders again only when the status changes. */
export function useCodeStatus({ status, expiresAt }: Code): CodeStatus {
  const offsetMs = useServerClockStore((state) => state.offsetMs);
  return useSyncExternalStore(subscribeToExpiryChecks, () =>
    status === 'active' && Date.now() + offsetMs >= Date.parse(expiresAt) ? 'expired' : status,
  );
}
