import type { PropsWithChildren, ReactNode } from 'react';

import { GuestInvitation } from '@/components/profile/guest-invitation';
import { ScrollScreen } from '@/components/ui';
import { useIsSignedIn } from '@/store/session-store';

/** Wraps an account's screen, which a link can also open for a guest. */
export function SignedInOnly({ children }: PropsWithChildren): ReactNode {
  if (useIsSignedIn()) {
    return children;
  }
  return (
    <ScrollScreen title="">
      <GuestInvitation />
    </ScrollScreen>
  );
}
