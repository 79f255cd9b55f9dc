import type { CampaignVenue } from '@semt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlaceText } from '@/components/places/use-place-text';
import { Badge, Banner, Button, Column, ListGroup, ListRow, Section } from '@/components/ui';
import { useUserLocation } from '@/hooks/queries/use-user-location';
import { openPlace } from '@/lib/navigation';
import { CATEGORY_ICONS } from '@/theme/vocabulary-icons';

import { useVenuesByDistance } from './use-venues-by-distance';

const COLLAPSED_VENUE_COUNT = 6;

export function QuotaFullBadge(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column style={styles.badge}>
      <Badge tone="error" icon="ban" label={t('campaigns.venues.full')} />
    </Column>
  );
}

export function AllVenuesFullBanner({ venues }: { venues: CampaignVenue[] }): ReactNode {
  const { t } = useTranslation();
  const areAllFull = venues.every(({ isQuotaFull }) => isQuotaFull);
  return areAllFull && <Banner tone="warning" message={t('campaigns.venues.allFull')} />;
}

export function CampaignVenues({ venues }: { venues: CampaignVenue[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDistanceFrom } = usePlaceText();
  const { position } = useUserLocation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleVenues = useVenuesByDistance(venues).slice(0, isExpanded ? venues.length : COLLAPSED_VENUE_COUNT);

  if (venues.length === 0) {
    return null;
  }
  return (
    <Section variant="heading" title={t('campaigns.venues.title')}>
      <AllVenuesFullBanner venues={venues} />
      <ListGroup>
        {visibleVenues.map((venue) => (
          <ListRow
            key={venue.id}
            icon={CATEGORY_ICONS[venue.category]}
            title={venue.name}
            subtitle={[venue.district, formatDistanceFrom(position, venue)].filter(Boolean).join(' · ')}
            trailing={venue.isQuotaFull ? <QuotaFullBadge /> : undefined}
            onPress={() => openPlace(venue.id)}
          />
        ))}
      </ListGroup>
      {visibleVenues.length < venues.length && (
        <Button
          variant="plain"
          label={t('campaigns.venues.showAll', { count: venues.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

// Leaves room for the venue's name at a large text size.
const styles = StyleSheet.create({ badge: { maxWidth: '45%' } });
