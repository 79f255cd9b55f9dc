import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, Section } from '@/components/ui';
import { useSetDislikedTag } from '@/hooks/mutations/use-user-lists';
import { useVocabulary } from '@/i18n/use-locale';
import { formatDislikedTag } from '@/lib/format-disliked-tag';

export function DislikedTags({ tags }: { tags: string[] }): ReactNode {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  const { mutate: setDislikedTag } = useSetDislikedTag();

  return (
    <Section variant="heading" title={t('profile.dislikes.tags')}>
      <ChipGroup>
        {tags.map((tag) => {
          const name = formatDislikedTag(tag, vocabulary);
          return (
            <Chip
              key={tag}
              icon="close"
              label={name}
              accessibilityLabel={t('profile.dislikes.restoreNamed', { name })}
              onPress={() => setDislikedTag({ tag, isListed: false })}
            />
          );
        })}
      </ChipGroup>
    </Section>
  );
}
