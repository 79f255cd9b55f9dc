import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { useVocabulary } from '@/i18n/use-locale';
import { useAllergenStore } from '@/store/allergen-store';

import { AllergenFilter } from './allergen-filter';

interface MenuHeaderProps {
  updatedAt: string | null;
  hiddenItemCount: number;
}

export function MenuHeader({ updatedAt, hiddenItemCount }: MenuHeaderProps): ReactNode {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  const { formatDate } = useFormatters();
  const { avoidedAllergens } = useAllergenStore();
  const allergens = avoidedAllergens.map((allergen) => vocabulary.allergen[allergen]).join(', ');

  return (
    <Column>
      <AllergenFilter />
      {hiddenItemCount > 0 && (
        <Banner icon="eye-off-outline" message={t('menu.filter.hidden', { count: hiddenItemCount, allergens })} />
      )}
      <Text variant="detail" color="textMuted">
        {t('menu.disclaimer')}
      </Text>
      {updatedAt !== null && (
        <Text variant="caption" color="textMuted">
          {t('menu.updated', { date: formatDate(updatedAt) })}
        </Text>
      )}
    </Column>
  );
}
