import type { Criteria } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Row } from '@/components/ui';
import { useVocabulary } from '@/i18n/use-locale';
import { formatDislikedTag } from '@/lib/format-disliked-tag';

export function CriteriaChips({ criteria }: { criteria: Criteria }): ReactNode {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  const labels = [
    ...criteria.categories.map((category) => vocabulary.category[category]),
    ...criteria.cuisines.map((cuisine) => vocabulary.cuisine[cuisine]),
    ...criteria.tags.map((tag) => vocabulary.tag[tag]),
    ...criteria.amenities.map((amenity) => vocabulary.amenity[amenity]),
    criteria.area,
    criteria.landmark && t('assistant.criteria.landmark', { name: criteria.landmark.name }),
    criteria.shore && t(`assistant.shores.${criteria.shore}`),
    criteria.isNearby && t('assistant.criteria.nearby'),
    criteria.isOpenNow && t('assistant.criteria.openNow'),
    ...criteria.excluded.map((tag) => t('assistant.criteria.excluded', { name: formatDislikedTag(tag, vocabulary) })),
  ].filter((label) => typeof label === 'string');

  if (labels.length === 0) {
    return null;
  }
  return (
    <Row wrap gap="xs">
      {[...new Set(labels)].map((label) => (
        <Badge key={label} tone="accent" label={label} />
      ))}
    </Row>
  );
}
