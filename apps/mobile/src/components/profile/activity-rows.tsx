import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components/ui';

export function ActivityRows(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section variant="heading" title={t('profile.sections.activity')}>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={t('reservations.list.title')}
          onPress={() => router.navigate('/reservations')}
        />
        <ListRow
          icon="heart-outline"
          title={t('profile.favourites.title')}
          onPress={() => router.navigate('/profile/favourites')}
        />
        <ListRow
          icon="footsteps-outline"
          title={t('profile.visited.title')}
          onPress={() => router.navigate('/profile/visited')}
        />
        <ListRow
          icon="star-outline"
          title={t('reviews.own.title')}
          onPress={() => router.navigate('/profile/reviews')}
        />
        <ListRow icon="map-outline" title={t('routes.saved.title')} onPress={() => router.navigate('/routes')} />
      </ListGroup>
    </Section>
  );
}
