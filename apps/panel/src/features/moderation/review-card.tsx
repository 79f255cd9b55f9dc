import { Badge, Button, Card, Group, Image, Stack, Text, Title } from '@mantine/core';
import type { ModeratedReview } from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoStar, IoStarOutline } from 'react-icons/io5';

import { showErrorToast, useSave } from '@/hooks/use-save';
import { formatInstant } from '@/i18n/formatters';
import { moderateReview } from '@/services/moderation.service';

function ReviewContent({ review: { stars, text, gallery, reports } }: { review: ModeratedReview }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Group role="img" aria-label={t('moderation.stars', { stars })} gap={2} c="var(--accent)">
        {[1, 2, 3, 4, 5].map((star) => (star <= stars ? <IoStar key={star} /> : <IoStarOutline key={star} />))}
      </Group>
      <Text style={{ whiteSpace: 'pre-line' }}>{text}</Text>
      {gallery.length > 0 && (
        <Group gap="sm">
          {gallery.map(({ id, url, thumbnailUrl }, index) => (
            <a key={id} href={url} target="_blank" rel="noreferrer">
              <Image src={thumbnailUrl} alt={t('photos.name', { position: index + 1 })} w={88} h={88} radius={12} />
            </a>
          ))}
        </Group>
      )}
      {reports.length > 0 && (
        <Stack gap="xs" p={12} bdrs={12} bg="var(--background)">
          <Text size="sm" fw={700}>
            {t('moderation.reports')}
          </Text>
          {reports.map(({ reason }, index) => (
            <Text key={index} size="sm">
              {reason}
            </Text>
          ))}
        </Stack>
      )}
    </>
  );
}

interface ReviewCardProps {
  review: ModeratedReview;
  onHide(): void;
  onDeleteAuthor(): void;
}

export function ReviewCard({ review, onHide, onDeleteAuthor }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const isHidden = review.status === 'hidden';
  const approval = useSave({
    save: () => moderateReview(review.id, { status: 'visible' }),
    successMessage: t('moderation.approved'),
    onError: showErrorToast,
  });

  return (
    <Card component="article" aria-label={review.placeName}>
      <Stack gap="sm">
        <div>
          <Title order={2} size="h3">
            {review.placeName}
          </Title>
          <Text size="sm" c="dimmed">
            {review.authorName ?? t('moderation.unnamedAuthor')} · {formatInstant(review.createdAt)}
          </Text>
        </div>
        <Group gap="xs">
          {review.causes.map((cause) => (
            <Badge key={cause} data-tone="warning">
              {t(`moderation.causes.${cause}`)}
            </Badge>
          ))}
          {review.status === 'visible' && <Badge data-tone="neutral">{t('moderation.published')}</Badge>}
          {review.verified && <Badge data-tone="success">{t('moderation.verified')}</Badge>}
        </Group>
        <ReviewContent review={review} />
        <Group grow gap="sm" mt="xs">
          {!isHidden && (
            <Button variant="default" onClick={onHide}>
              {t('moderation.hide')}
            </Button>
          )}
          <Button loading={approval.isPending} onClick={() => approval.mutate()}>
            {t(isHidden ? 'moderation.restore' : 'moderation.approve')}
          </Button>
        </Group>
        {isHidden && (
          <Button variant="subtle" data-tone="error" onClick={onDeleteAuthor}>
            {t('moderation.deleteAuthor')}
          </Button>
        )}
      </Stack>
    </Card>
  );
}
