import type { NearbyStop } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { useVocabulary } from '@/i18n/use-locale';
import { TRANSIT_ICONS } from '@/theme/vocabulary-icons';

export function TransitSection({ stops }: { stops: NearbyStop[] }): ReactNode {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  const { formatDistance } = useFormatters();

  if (stops.length === 0) {
    return null;
  }
  return (
    <Section title={t('place.transit.title')} subtitle={t('place.transit.subtitle')}>
      <ListGroup>
        {stops.map(({ mode, stopName, meters }) => (
          <ListRow
            key={mode}
            icon={TRANSIT_ICONS[mode]}
            title={stopName}
            subtitle={vocabulary.transitMode[mode]}
            trailing={<Text variant="label">{t('place.transit.distance', { distance: formatDistance(meters) })}</Text>}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
