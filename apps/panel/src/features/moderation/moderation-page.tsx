import { SegmentedControl, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChatbubblesOutline } from 'react-icons/io5';

import { queryKeys } from '@/api/query-keys';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { PagedList } from '@/components/paged-list';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { deleteReviewAuthor, listReviews, moderateReview, type ReviewListName } from '@/services/moderation.service';

import { ReviewCard } from './review-card';

const LIST_NAMES: ReviewListName[] = ['queue', 'hidden'];

export function ModerationPage(): ReactElement {
  const { t } = useTranslation();
  const [listName, setListName] = useState<ReviewListName>('queue');
  const [reviewIdToHide, setReviewIdToHide] = useState<string>();
  const [authorDeletionReviewId, setAuthorDeletionReviewId] = useState<string>();
  const query = usePagedQuery(queryKeys.reviews(listName), (cursor) => listReviews(listName, cursor));

  return (
    <Page title={t('navigation.reviews')}>
      <SegmentedControl
        aria-label={t('navigation.reviews')}
        data={LIST_NAMES.map((value) => ({ value, label: t(`moderation.lists.${value}`) }))}
        value={listName}
        onChange={setListName}
      />
      <PagedList
        query={query}
        renderItem={(review) => (
          <ReviewCard
            key={review.id}
            review={review}
            onHide={() => setReviewIdToHide(review.id)}
            onDeleteAuthor={() => setAuthorDeletionReviewId(review.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={IoChatbubblesOutline}
            title={t(`moderation.empty.${listName}`)}
            hint={t(`moderation.emptyHints.${listName}`)}
          />
        }
      />
      {reviewIdToHide && (
        <ConfirmSheet
          title={t('moderation.hideTitle')}
          confirmLabel={t('moderation.hideSubmit')}
          successMessage={t('moderation.hideDone')}
          onConfirm={() => moderateReview(reviewIdToHide, { status: 'hidden' })}
          onClose={() => setReviewIdToHide(undefined)}
        >
          <Text>{t('moderation.hideHint')}</Text>
        </ConfirmSheet>
      )}
      {authorDeletionReviewId && (
        <ConfirmSheet
          title={t('moderation.deleteAuthorTitle')}
          confirmLabel={t('moderation.deleteAuthorSubmit')}
          successMessage={t('moderation.deleteAuthorDone')}
          onConfirm={() => deleteReviewAuthor(authorDeletionReviewId)}
          onClose={() => setAuthorDeletionReviewId(undefined)}
        >
          <Text>{t('moderation.deleteAuthorHint')}</Text>
        </ConfirmSheet>
      )}
    </Page>
  );
}
