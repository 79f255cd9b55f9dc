import type { PlaceSummary } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';

export function PlaceRating({ place: { ratingAvg, ratingCount } }: { place: PlaceSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  if (ratingCount === 0) {
    return (
      <Text variant="detail" color="textMuted">
        {t('place.rating.none')}
      </Text>
    );
  }
  const rating = formatNumber(ratingAvg, 1);
  return (
    <Row gap="xs" accessible aria-label={t('place.rating.label', { rating, count: ratingCount })}>
      <Icon name="star" size={14} color="primaryDark" />
      <Text variant="label">{rating}</Text>
      <Text variant="detail" color="textMuted">
        ({formatNumber(ratingCount)})
      </Text>
    </Row>
  );
}
