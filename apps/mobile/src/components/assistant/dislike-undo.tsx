import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Chip, ChipGroup } from '@/components/ui';
import { useSetDislikedTag } from '@/hooks/mutations/use-user-lists';
import { useUser } from '@/hooks/queries/use-user';

export function DislikeUndo({ addedTags }: { addedTags: string[] }): ReactNode {
  const { t } = useTranslation();
  const { data: user } = useUser();
  const { mutate: setDislikedTag } = useSetDislikedTag();
  if (!user) {
    return null;
  }

  const activeTags = addedTags.filter((tag) => user.dislikedTags.includes(tag));
  if (activeTags.length === 0) {
    return <Badge icon="arrow-undo" label={t('assistant.dislikeUndone')} />;
  }
  const removeDislikes = (): void => activeTags.forEach((tag) => setDislikedTag({ tag, isListed: false }));
  return (
    <ChipGroup>
      <Chip icon="arrow-undo" label={t('common.undo')} onPress={removeDislikes} />
    </ChipGroup>
  );
}
