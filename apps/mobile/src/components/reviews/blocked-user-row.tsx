import type { BlockedUser } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Row } from '@/components/ui';
import { useSetUserBlocked } from '@/hooks/mutations/use-review-mutations';
import { useFormatters } from '@/i18n/use-formatters';

import { AuthorLine } from './author-line';

export function BlockedUserRow({ user }: { user: BlockedUser }): ReactNode {
  const { t } = useTranslation();
  const date = useFormatters().formatDate(user.blockedAt);
  const { mutate: unblockUser, isPending, variables: pendingUserId } = useSetUserBlocked(false);

  return (
    <Card>
      <Row wrap justify="flex-end">
        <AuthorLine name={user.displayName} detail={t('reviews.blockedUsers.since', { date })} />
        <Button
          variant="secondary"
          label={t('reviews.blockedUsers.unblock')}
          isLoading={isPending && pendingUserId === user.id}
          onPress={() => unblockUser(user.id)}
        />
      </Row>
    </Card>
  );
}
