import { TEXT_LIMITS } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';

import { IconButton, TextField } from '@/components/ui';
import { useExploreStore } from '@/store/explore-store';

const DEBOUNCE_MS = 300;

function submitSearch(): void {
  useExploreStore.setState(({ inputText }) => ({ searchText: inputText }));
}

export function SearchField(): ReactNode {
  const { t } = useTranslation();
  const inputText = useExploreStore((state) => state.inputText);
  const scheduleSearch = useDebouncedCallback(submitSearch, DEBOUNCE_MS);

  function changeText(text: string): void {
    useExploreStore.setState({ inputText: text });
    scheduleSearch();
  }

  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('explore.search.clear')}
      color="textMuted"
      background="transparent"
      onPress={() => useExploreStore.setState({ inputText: '', searchText: '' })}
    />
  );

  return (
    <TextField
      label={t('explore.search.label')}
      isLabelHidden
      icon="search"
      placeholder={t('explore.search.placeholder')}
      value={inputText}
      maxLength={TEXT_LIMITS.search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={inputText ? clearButton : undefined}
      onChangeText={changeText}
      onSubmitEditing={submitSearch}
    />
  );
}
