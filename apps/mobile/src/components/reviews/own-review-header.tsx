import type { OwnReview } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlaceText } from '@/components/places/use-place-text';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { openPlace } from '@/lib/navigation';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

/** Names the reviewed place, and opens it. */
export function OwnReviewHeader({ review }: { review: OwnReview }): ReactNode {
  const { t } = useTranslation();
  const date = useFormatters().formatDate(review.createdAt);
  const placeName = usePlaceText().formatName({ name: review.placeName, englishName: review.placeEnglishName });

  return (
    <Touchable style={styles.header} onPress={() => openPlace(review.placeId)}>
      <Row gap="xs">
        <Text variant="heading">{placeName}</Text>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Row>
      <Text variant="detail" color="textMuted">
        {review.status === 'visible' ? t('reviews.status.visible', { date }) : date}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
