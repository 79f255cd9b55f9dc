import { makeStyles } from '@rneui/themed';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FilterSheet, IconButton, NumberBadge } from '@/components/ui';
import { useUserLocation } from '@/hooks/queries/use-user-location';
import { countActiveFilters } from '@/lib/explore-query';
import { EMPTY_FILTERS, updateFilters, useExploreStore } from '@/store/explore-store';

import { FilterOptions } from './filter-options';

/** Shows the number of active filters, and opens their sheet. */
export function FilterButton(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { position } = useUserLocation();
  const count = useExploreStore(({ filters }) => countActiveFilters(filters, position));
  const title = count > 0 ? t('explore.filters.titleWithCount', { count }) : t('explore.filters.title');

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <View>
      <IconButton icon="options-outline" label={title} onPress={openSheet} />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <NumberBadge number={count} />
        </View>
      )}
      <FilterSheet
        isVisible={isSheetVisible}
        title={title}
        activeCount={count}
        closeLabel={t('explore.filters.showResults')}
        onClear={() => updateFilters(EMPTY_FILTERS)}
        onClose={() => setIsSheetVisible(false)}
      >
        <FilterOptions />
      </FilterSheet>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  count: { position: 'absolute', top: -spacing.sm, right: -spacing.sm, pointerEvents: 'none' },
}));
