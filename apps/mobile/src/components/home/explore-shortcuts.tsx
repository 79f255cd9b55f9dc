import { CATEGORIES } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipStrip } from '@/components/ui';
import { useVocabulary } from '@/i18n/use-locale';
import { openExplore, openReservableVenues } from '@/store/explore-store';
import { CATEGORY_ICONS } from '@/theme/vocabulary-icons';

export function ExploreShortcuts(): ReactNode {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  return (
    <ChipStrip>
      <Chip icon="search" label={t('home.search')} onPress={openExplore} />
      <Chip icon="calendar-outline" label={t('reservations.form.title')} onPress={openReservableVenues} />
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          icon={CATEGORY_ICONS[category]}
          label={vocabulary.category[category]}
          onPress={() => openExplore({ categories: [category] })}
        />
      ))}
    </ChipStrip>
  );
}
