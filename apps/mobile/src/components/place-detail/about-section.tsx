import type { Place } from '@semt/domain';
import type { ReactNode } from 'react';

import { Badge, Column, Row, Text } from '@/components/ui';
import { useLocale, useVocabulary } from '@/i18n/use-locale';

export function AboutSection({ place }: { place: Place }): ReactNode {
  const vocabulary = useVocabulary();
  const description = (useLocale() === 'en' && place.englishDescription) || place.description;
  const labels = [
    ...place.cuisines.map((cuisine) => vocabulary.cuisine[cuisine]),
    ...place.tags.map((tag) => vocabulary.tag[tag]),
  ];

  if (!description && labels.length === 0) {
    return null;
  }
  return (
    <Column>
      {description ? <Text>{description}</Text> : null}
      <Row wrap>
        {labels.map((label) => (
          <Badge key={label} tone="accent" label={label} />
        ))}
      </Row>
    </Column>
  );
}
