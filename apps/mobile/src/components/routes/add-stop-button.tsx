import { TEXT_LIMITS, type PlaceSummary, type RouteStop } from '@semt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';

import { PlaceListSkeleton } from '@/components/places/place-list-skeleton';
import { usePlaceText } from '@/components/places/use-place-text';
import { Banner, BottomSheet, Button, QueryFallback, TextField } from '@/components/ui';
import { usePlaceList } from '@/hooks/queries/use-places';
import { appendStop } from '@/lib/route-editing';

import type { StopListProps } from './stop-controls';
import { StopRow } from './stop-row';

const DEBOUNCE_MS = 300;

/** Uncontrolled, so that a keystroke renders nothing. */
function StopSearchField({ onSearch }: { onSearch: (searchText: string) => void }): ReactNode {
  const { t } = useTranslation();
  const scheduleSearch = useDebouncedCallback((text: string) => onSearch(text.trim()), DEBOUNCE_MS);

  return (
    <TextField
      label={t('routes.editor.search')}
      isLabelHidden
      icon="search"
      placeholder={t('routes.editor.search')}
      maxLength={TEXT_LIMITS.search}
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={scheduleSearch}
    />
  );
}

/** Searches from the last stop, so that the nearest places are offered before anything is typed. */
function StopSearch({ stops, onSelect }: { stops: RouteStop[]; onSelect: (place: PlaceSummary) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDistanceFrom } = usePlaceText();
  const [searchText, setSearchText] = useState('');
  const lastPlace = stops.at(-1)?.place;
  const query = usePlaceList({ q: searchText || undefined, lat: lastPlace?.lat, lng: lastPlace?.lng });
  const places = query.data?.filter(({ id }) => !stops.some(({ placeId }) => placeId === id));

  return (
    <>
      <StopSearchField onSearch={setSearchText} />
      {!places && (
        <QueryFallback
          query={query}
          skeleton={<PlaceListSkeleton />}
          errorTitle={t('routes.editor.searchErrorTitle')}
        />
      )}
      {places?.length === 0 && <Banner icon="search" message={t('routes.editor.noResults')} />}
      {places?.map((place) => (
        <StopRow
          key={place.id}
          place={place}
          caption={formatDistanceFrom(lastPlace, place)}
          onPress={() => onSelect(place)}
        />
      ))}
    </>
  );
}

export function AddStopButton({ stops, onChange }: StopListProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function addStop(place: PlaceSummary): void {
    setIsSheetVisible(false);
    onChange(appendStop(stops, place));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="add"
        label={t('routes.editor.addStop')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('routes.editor.addStop')}
        onClose={() => setIsSheetVisible(false)}
      >
        <StopSearch stops={stops} onSelect={addStop} />
      </BottomSheet>
    </>
  );
}
