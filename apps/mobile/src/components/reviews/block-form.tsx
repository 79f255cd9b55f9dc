import type { Review } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Text } from '@/components/ui';
import { useSetUserBlocked } from '@/hooks/mutations/use-review-mutations';
import { translateError } from '@/i18n/translate-error';

export function BlockForm({ review, onDone }: { review: Review; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutate: blockUser, isPending, error } = useSetUserBlocked(true, { hasInlineError: true });
  return (
    <>
      <Text color="textMuted">
        {t('reviews.block.message', { name: review.authorName ?? t('reviews.anonymousAuthor') })}
      </Text>
      {error && <Banner tone="error" message={translateError(error)} />}
      <Button
        variant="destructive"
        label={t('reviews.block.confirm')}
        isLoading={isPending}
        onPress={() => blockUser(review.userId, { onSuccess: onDone })}
      />
    </>
  );
}
