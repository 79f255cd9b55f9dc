import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountRows } from '@/components/profile/account-rows';
import { ActivityRows } from '@/components/profile/activity-rows';
import { AppRows } from '@/components/profile/app-rows';
import { GuestInvitation } from '@/components/profile/guest-invitation';
import { PreferenceRows } from '@/components/profile/preference-rows';
import { AVATAR_SIZE, ProfileCard } from '@/components/profile/profile-card';
import { QueryState, ScrollScreen, Skeleton } from '@/components/ui';
import { useUser } from '@/hooks/queries/use-user';
import { useIsSignedIn } from '@/store/session-store';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const userQuery = useUser();

  if (!isSignedIn) {
    return (
      <ScrollScreen title={t('common.tabs.profile')}>
        <GuestInvitation />
        <AppRows />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen title={t('common.tabs.profile')} onRefresh={userQuery.refetch}>
      <QueryState
        query={userQuery}
        skeleton={<Skeleton height={AVATAR_SIZE} radius="card" />}
        errorTitle={t('profile.errorTitle')}
      >
        {(user) => <ProfileCard user={user} />}
      </QueryState>
      <ActivityRows />
      <PreferenceRows />
      <AppRows />
      <AccountRows />
    </ScrollScreen>
  );
}
