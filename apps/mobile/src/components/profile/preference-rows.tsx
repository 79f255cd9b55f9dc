import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components/ui';
import { useUser } from '@/hooks/queries/use-user';
import { useVocabulary } from '@/i18n/use-locale';

export function PreferenceRows(): ReactNode {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  const tasteLabels = useUser().data?.tasteTags.map((tag) => vocabulary.tag[tag]);

  return (
    <Section variant="heading" title={t('profile.sections.preferences')}>
      <ListGroup>
        <ListRow
          icon="sparkles-outline"
          title={t('profile.tastes.title')}
          subtitle={tasteLabels && (tasteLabels.join(', ') || t('profile.tastes.none'))}
          onPress={() => router.navigate('/profile/edit')}
        />
        <ListRow
          icon="eye-off-outline"
          title={t('profile.dislikes.title')}
          subtitle={t('profile.dislikes.subtitle')}
          onPress={() => router.navigate('/profile/dislikes')}
        />
        <ListRow
          icon="notifications-outline"
          title={t('notifications.title')}
          onPress={() => router.navigate('/profile/notifications')}
        />
        <ListRow
          icon="ban-outline"
          title={t('reviews.blockedUsers.title')}
          onPress={() => router.navigate('/profile/blocked-users')}
        />
      </ListGroup>
    </Section>
  );
}
