import type { Place, ReviewSummary } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, ProgressBar, Row, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';

import { STAR_VALUES, StarRow } from './star-row';

function StarBreakdown({ starCounts }: ReviewSummary): ReactNode {
  const { t } = useTranslation();
  const reviewCount = starCounts.reduce((sum, count) => sum + count, 0);

  return [...STAR_VALUES].reverse().map((stars) => {
    const count = starCounts[stars - 1] ?? 0;
    return (
      <Row key={stars}>
        <Text variant="caption" color="textMuted" aria-hidden>
          {stars}
        </Text>
        <Column flex={1}>
          <ProgressBar
            fraction={count / Math.max(reviewCount, 1)}
            accessibilityLabel={`${t('reviews.stars', { count: stars })}: ${t('reviews.count', { count })}`}
          />
        </Column>
      </Row>
    );
  });
}

/** The average comes with the place. The bars appear once `summary` has loaded. */
export function RatingSummary({ place, summary }: { place: Place; summary: ReviewSummary | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Card>
      <Row wrap gap="lg" justify="center">
        <Column gap="xs" align="center" justify="center" style={styles.average}>
          <Text variant="display">{formatNumber(place.ratingAvg, 1)}</Text>
          <StarRow rating={place.ratingAvg} />
          <Text variant="detail" color="textMuted">
            {t('reviews.count', { count: place.ratingCount })}
          </Text>
        </Column>
        <Column gap="xs" style={styles.breakdown}>
          {summary && <StarBreakdown {...summary} />}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // As tall as the five bars, so that the card keeps its height when they appear.
  average: { minHeight: 96 },
  breakdown: { flexGrow: 1, flexBasis: 120 },
});
