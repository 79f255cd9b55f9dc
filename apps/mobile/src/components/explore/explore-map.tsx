import { makeStyles, useTheme } from '@rneui/themed';
import { PAGE_SIZE, type PlaceSummary } from '@semt/domain';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { PlaceRow } from '@/components/places/place-row';
import { usePlaceText } from '@/components/places/use-place-text';
import { Button } from '@/components/ui';
import type { MapRegion, MapViewProps } from '@/device/map-view';
import { useExploreResults } from '@/hooks/queries/use-explore-results';
import { useUserLocation } from '@/hooks/queries/use-user-location';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { calculateBoundingRegion } from '@/lib/map-region';
import { setSearchArea, useExploreStore } from '@/store/explore-store';

import { MapStatus } from './map-status';

/** Frames the searched area or the first page of results, and stays put while there are none. */
function useResultRegion(places: PlaceSummary[]): MapRegion {
  const area = useExploreStore((state) => state.area);
  const resultRegion = area ?? calculateBoundingRegion(places.slice(0, PAGE_SIZE));
  const [region, setRegion] = useState(resultRegion);
  if (places.length > 0 && !shallow(region, resultRegion)) {
    setRegion(resultRegion);
  }
  return region;
}

export function ExploreMap({ MapView }: { MapView: ComponentType<MapViewProps> }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { spacing } = useTheme().theme;
  const bottomInset = useBottomInset();
  const { formatName } = usePlaceText();
  const { position } = useUserLocation();
  const results = useExploreResults();
  const places = results.data ?? [];
  const region = useResultRegion(places);
  const [userMove, setUserMove] = useState<{ from: MapRegion; to: MapRegion }>();
  const [selectedPlaceId, setSelectedPlaceId] = useState<string>();
  const selectedPlace = places.find(({ id }) => id === selectedPlaceId);

  function searchArea(area: MapRegion): void {
    setSearchArea(area);
    setUserMove(undefined);
  }

  return (
    <View style={styles.container} onTouchStart={Keyboard.dismiss}>
      <MapView
        region={region}
        markers={places.map((place) => ({ id: place.id, lat: place.lat, lng: place.lng, title: formatName(place) }))}
        selectedMarkerId={selectedPlaceId}
        userPosition={position}
        bottomInset={bottomInset}
        onSelectMarker={setSelectedPlaceId}
        onRegionChange={(movedRegion) => setUserMove({ from: region, to: movedRegion })}
      />
      <View style={styles.topOverlay}>
        <MapStatus results={results} />
        {userMove?.from === region ? (
          <Button
            icon="search"
            label={t('explore.map.searchArea')}
            style={styles.button}
            onPress={() => searchArea(userMove.to)}
          />
        ) : (
          results.hasNextPage && (
            <Button
              variant="secondary"
              icon="add"
              label={t('explore.map.showMore')}
              isLoading={results.isFetchingNextPage}
              style={styles.button}
              onPress={results.fetchNextPage}
            />
          )
        )}
      </View>
      {selectedPlace && (
        // The gap under the card keeps the map provider's legal notice visible.
        <View style={[styles.selectedCard, { bottom: bottomInset + spacing.xl }]}>
          <PlaceRow place={selectedPlace} position={position} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, shadow }) => ({
  container: { flex: 1, overflow: 'hidden' },
  topOverlay: { gap: spacing.sm, padding: spacing.md, pointerEvents: 'box-none' },
  button: { alignSelf: 'center', boxShadow: shadow },
  selectedCard: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.cover,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.floatingSurface,
    boxShadow: shadow,
  },
}));
