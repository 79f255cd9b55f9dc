import type { Review } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Banner, Card, IconButton, Row, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { useVocabulary } from '@/i18n/use-locale';
import { useSessionStore } from '@/store/session-store';

import { AuthorLine } from './author-line';
import { ReviewPhotos } from './review-photos';
import { StarRow } from './star-row';
import type { OpenReviewAction } from './use-review-actions';

const STATUS_BANNERS = {
  pending: { tone: 'warning', icon: 'time-outline' },
  hidden: { tone: 'error', icon: 'eye-off-outline' },
} as const;

interface ReviewCardProps {
  review: Review;
  /** Replaces the author's name and the date. */
  header?: ReactNode;
  onOpenAction: OpenReviewAction;
}

export function ReviewCard({ review, header, onOpenAction }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const vocabulary = useVocabulary();
  const isOwn = useSessionStore(({ session }) => session?.userId === review.userId);
  const { status } = review;

  return (
    <Card>
      <Row>
        {header ?? <AuthorLine name={review.authorName} detail={formatDate(review.createdAt)} />}
        <IconButton
          icon={isOwn ? 'trash-outline' : 'ellipsis-horizontal'}
          color="textMuted"
          label={t(isOwn ? 'reviews.delete.action' : 'reviews.menu.title')}
          onPress={() => onOpenAction(isOwn ? 'delete' : 'menu', review)}
        />
      </Row>
      {status !== 'visible' && <Banner {...STATUS_BANNERS[status]} message={t(`reviews.status.${status}`)} />}
      <Row wrap>
        <StarRow rating={review.stars} />
        {review.verified && <Badge tone="success" icon="shield-checkmark" label={t('reviews.verified')} />}
      </Row>
      <Text>{review.text}</Text>
      {review.tags.length > 0 && (
        <Text variant="label" color="accent">
          {review.tags.map((tag) => vocabulary.tag[tag]).join(' · ')}
        </Text>
      )}
      {review.gallery.length > 0 && <ReviewPhotos key={review.id} review={review} />}
    </Card>
  );
}
