import type { PropsWithChildren, ReactNode } from 'react';

import { ScrollScreen } from '@/components/ui';
import { useIsSignedIn } from '@/store/session-store';

import { GuestInvitation } from './guest-invitation';

/** Wraps a screen of the account. A guest, who can reach it by a link, gets the invitation to sign in. */
export function AccountGate({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return useIsSignedIn() ? (
    children
  ) : (
    <ScrollScreen title={title}>
      <GuestInvitation />
    </ScrollScreen>
  );
}
