import type { PlaceSummary } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { PlaceCard } from '@/components/places/place-card';
import { Carousel, Column, Row, Section, Skeleton } from '@/components/ui';
import { useUserLocation } from '@/hooks/queries/use-user-location';

const CARD_WIDTHS = { recommended: 280, nearby: 220, popular: 280 };

interface PlaceCarouselProps {
  kind: keyof typeof CARD_WIDTHS;
  places: (PlaceSummary & { reason?: string })[];
}

/** Hidden while it has no places. */
export function PlaceCarousel({ kind, places }: PlaceCarouselProps): ReactNode {
  const { t } = useTranslation();
  const { position } = useUserLocation();

  if (places.length === 0) {
    return null;
  }
  return (
    <Animated.View entering={FadeIn}>
      <Section title={t(`home.${kind}.title`)} subtitle={t(`home.${kind}.subtitle`)}>
        <Carousel
          items={places}
          itemWidth={CARD_WIDTHS[kind]}
          renderItem={(place) => <PlaceCard place={place} reason={place.reason} position={position} />}
        />
      </Section>
    </Animated.View>
  );
}

export function PlaceCarouselSkeleton(): ReactNode {
  const card = (
    <Column>
      <Skeleton width={CARD_WIDTHS.popular} height={196} radius="cover" />
      <Skeleton width={160} height={18} />
      <Skeleton width={220} height={14} />
    </Column>
  );
  return (
    <>
      <Skeleton width={180} height={24} />
      <Row gap="md">
        {card}
        {card}
      </Row>
    </>
  );
}
