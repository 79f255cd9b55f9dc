import { CATEGORIES } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipStrip } from '@/components/ui';
import { useVocabulary } from '@/i18n/use-locale';
import { toggleItem } from '@/lib/toggle-item';
import { setSearchArea, useExploreStore } from '@/store/explore-store';
import { CATEGORY_ICONS } from '@/theme/vocabulary-icons';

/** The selected chips come first, so that no active choice is scrolled out of view. */
export function CategoryChips(): ReactNode {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  const categories = useExploreStore((state) => state.categories);
  const hasArea = useExploreStore((state) => state.area !== null);
  const orderedCategories = [...new Set([...categories, ...CATEGORIES])];

  return (
    // A new key returns the strip to its start.
    <ChipStrip key={[hasArea, ...categories].join()}>
      {hasArea && (
        <Chip
          isSelected
          label={t('explore.map.area')}
          accessibilityLabel={t('explore.map.clearArea')}
          onPress={() => setSearchArea(null)}
        />
      )}
      <Chip
        label={t('explore.allCategories')}
        isSelected={categories.length === 0}
        onPress={() => useExploreStore.setState({ categories: [] })}
      />
      {orderedCategories.map((category) => (
        <Chip
          key={category}
          icon={CATEGORY_ICONS[category]}
          label={vocabulary.category[category]}
          isSelected={categories.includes(category)}
          onPress={() => useExploreStore.setState({ categories: toggleItem(categories, category) })}
        />
      ))}
    </ChipStrip>
  );
}
