import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { BlockedUserRow } from '@/components/reviews/blocked-user-row';
import { EmptyState, PagedList, Screen, Skeleton } from '@/components/ui';
import { useBlockedUsers } from '@/hooks/queries/use-reviews';

export default function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const usersQuery = useBlockedUsers();

  return (
    <SignedInOnly>
      <Screen title={t('reviews.blockedUsers.title')}>
        <PagedList
          query={usersQuery}
          renderItem={({ item }) => <BlockedUserRow user={item} />}
          skeleton={<Skeleton height={84} radius="card" />}
          errorTitle={t('reviews.blockedUsers.errorTitle')}
          empty={
            <EmptyState
              icon="people-outline"
              title={t('reviews.blockedUsers.emptyTitle')}
              message={t('reviews.blockedUsers.emptyMessage')}
            />
          }
        />
      </Screen>
    </SignedInOnly>
  );
}
