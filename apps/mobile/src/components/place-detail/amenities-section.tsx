import type { Amenity } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Section, Text } from '@/components/ui';
import { useVocabulary } from '@/i18n/use-locale';
import { AMENITY_ICONS } from '@/theme/vocabulary-icons';

export function AmenitiesSection({ amenities }: { amenities: Amenity[] }): ReactNode {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();

  if (amenities.length === 0) {
    return null;
  }
  return (
    <Section title={t('place.amenities')}>
      <Row wrap>
        {amenities.map((amenity) => (
          <Row key={amenity} style={styles.amenity}>
            <Icon name={AMENITY_ICONS[amenity]} color="accent" />
            <Text>{vocabulary.amenity[amenity]}</Text>
          </Row>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ amenity: { minWidth: '48%', maxWidth: '100%' } });
