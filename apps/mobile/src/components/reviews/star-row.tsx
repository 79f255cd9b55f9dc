import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, type IconName } from '@/components/ui';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

function getStarIcon(starValue: number, stars: number): IconName {
  if (starValue <= stars) {
    return 'star';
  }
  return starValue - 0.5 === stars ? 'star-half' : 'star-outline';
}

/** Shows `rating` to the nearest half star. */
export function StarRow({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation();
  const stars = Math.round(rating * 2) / 2;
  return (
    <Row gap="xxs" accessible role="img" aria-label={t('reviews.stars', { count: stars })}>
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(starValue, stars)} size={16} color="primaryDark" />
      ))}
    </Row>
  );
}
