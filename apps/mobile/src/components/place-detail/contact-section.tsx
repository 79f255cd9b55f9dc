import type { Place } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components/ui';
import { callPhone, openDirections, openUrl } from '@/lib/external-links';

function formatHostname(website: string): string {
  return website.replace(/^https?:\/\/(www\.)?|[/?#].*$/gi, '');
}

export function ContactSection({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { address, phone, website } = place;

  if (!address && !phone && !website) {
    return null;
  }
  return (
    <Section title={t('place.contact.title')}>
      <ListGroup>
        {address !== null && (
          <ListRow
            icon="location-outline"
            title={address}
            subtitle={t('place.contact.address')}
            onPress={() => openDirections(place)}
          />
        )}
        {phone !== null && (
          <ListRow
            icon="call-outline"
            title={phone}
            subtitle={t('place.contact.call')}
            onPress={() => callPhone(phone)}
          />
        )}
        {website !== null && (
          <ListRow
            icon="globe-outline"
            title={formatHostname(website)}
            subtitle={t('place.contact.website')}
            onPress={() => openUrl(website)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
