import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components/ui';
import { useLocale } from '@/i18n/use-locale';

import { LanguageSheet } from './language-sheet';

export function AppRows(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);

  return (
    <Section variant="heading" title={t('profile.sections.app')}>
      <ListGroup>
        <ListRow
          icon="language-outline"
          title={t('profile.language.title')}
          subtitle={t(`profile.language.${locale}`)}
          onPress={() => setIsLanguageSheetVisible(true)}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('profile.about.title')}
          onPress={() => router.navigate('/profile/about')}
        />
      </ListGroup>
      <LanguageSheet isVisible={isLanguageSheetVisible} onClose={() => setIsLanguageSheetVisible(false)} />
    </Section>
  );
}
