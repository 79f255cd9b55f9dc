import { ALLERGENS } from '@semt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, FilterSheet, Text } from '@/components/ui';
import { useVocabulary } from '@/i18n/use-locale';
import { toggleItem } from '@/lib/toggle-item';
import { useAllergenStore } from '@/store/allergen-store';

export function AllergenFilter(): ReactNode {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { avoidedAllergens } = useAllergenStore();
  const count = avoidedAllergens.length;
  const title = count > 0 ? t('menu.filter.titleWithCount', { count }) : t('menu.filter.title');

  return (
    <ChipGroup>
      <Chip icon="options-outline" label={title} isSelected={count > 0} onPress={() => setIsSheetVisible(true)} />
      <FilterSheet
        isVisible={isSheetVisible}
        title={title}
        activeCount={count}
        closeLabel={t('menu.filter.showMenu')}
        onClear={() => useAllergenStore.setState({ avoidedAllergens: [] })}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text color="textMuted">{t('menu.filter.explanation')}</Text>
        <ChipGroup>
          {ALLERGENS.map((allergen) => (
            <Chip
              key={allergen}
              label={vocabulary.allergen[allergen]}
              isSelected={avoidedAllergens.includes(allergen)}
              onPress={() => useAllergenStore.setState({ avoidedAllergens: toggleItem(avoidedAllergens, allergen) })}
            />
          ))}
        </ChipGroup>
      </FilterSheet>
    </ChipGroup>
  );
}
