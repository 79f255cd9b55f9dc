import type { ReactNode } from 'react';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { NotificationSettings } from '@/components/notifications/notification-settings';

export default function NotificationsScreen(): ReactNode {
  return (
    <SignedInOnly>
      <NotificationSettings />
    </SignedInOnly>
  );
}
