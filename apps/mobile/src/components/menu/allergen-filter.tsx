import { ALLERGENS } from '@semt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ButtonRow, Chip, ChipGroup, Text } from '@/components/ui';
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
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <ChipGroup>
      <Chip icon="options-outline" label={title} isSelected={count > 0} onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        isVisible={isSheetVisible}
        title={title}
        onClose={closeSheet}
        footer={
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common.clear')}
              isDisabled={count === 0}
              onPress={() => useAllergenStore.setState({ avoidedAllergens: [] })}
            />
            <Button label={t('menu.filter.showMenu')} onPress={closeSheet} />
          </ButtonRow>
        }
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
      </BottomSheet>
    </ChipGroup>
  );
}
