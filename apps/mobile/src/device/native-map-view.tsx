import { useTheme } from '@rneui/themed';
import type { Position } from '@semt/domain';
import { useIsFocused } from 'expo-router';
import { Fragment, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type MapPressEvent, type Region } from 'react-native-maps';

import { NumberBadge } from '@/components/ui/number-badge';

import type { MapViewProps } from './map-view';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function NativeMapView({
  region: { lat, lng, latDelta, lngDelta },
  markers,
  selectedMarkerId,
  polyline,
  userPosition,
  isInteractive = true,
  bottomInset = 0,
  onSelectMarker,
  onRegionChange,
}: MapViewProps): ReactNode {
  const { theme } = useTheme();
  const isFocused = useIsFocused();
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  // Apple Maps does not report whether a gesture caused a region change.
  const hasGestureRef = useRef(false);
  const movedRegionRef = useRef<{ from: Region; to: Region }>(null);
  const cameraRegion = useMemo(
    () => ({ latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta }),
    [lat, lng, latDelta, lngDelta],
  );

  useEffect(() => {
    // Android drops a camera move that arrives before the map is ready.
    if (isMapReady) {
      hasGestureRef.current = false;
      const movedRegion = movedRegionRef.current;
      mapRef.current?.animateToRegion(movedRegion?.from === cameraRegion ? movedRegion.to : cameraRegion);
    }
  }, [cameraRegion, isMapReady]);

  // Android detaches the map of a covered screen, and then restores markers that have been removed since.
  if (!isFocused && Platform.OS === 'android') {
    if (isMapReady) {
      setIsMapReady(false);
    }
    return null;
  }

  function recordGesture(): void {
    hasGestureRef.current = true;
  }

  function handleRegionChange(movedRegion: Region): void {
    if (hasGestureRef.current) {
      const { latitude, longitude, latitudeDelta, longitudeDelta } = movedRegion;
      movedRegionRef.current = { from: cameraRegion, to: movedRegion };
      onRegionChange?.({ lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta: longitudeDelta });
    }
  }

  function handleMapPress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') {
      onSelectMarker?.(undefined);
    }
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={cameraRegion}
      userInterfaceStyle={theme.mode}
      // Android crashes on a padding that arrives between the layout and the map's readiness.
      mapPadding={isMapReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      showsUserLocation={Boolean(userPosition)}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      onMapReady={() => setIsMapReady(true)}
      onTouchStart={recordGesture}
      onPanDrag={recordGesture}
      onPress={handleMapPress}
      onRegionChangeComplete={handleRegionChange}
    >
      {polyline && (
        <Polyline coordinates={polyline.map(convertToLatLng)} strokeColor={theme.colors.accent} strokeWidth={3} />
      )}
      {/* Android overwrites the marker at an inserted index, so a changed list replaces every marker. */}
      <Fragment key={markers.map(({ id }) => id).join()}>
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={convertToLatLng(marker)}
            title={marker.title}
            pinColor={marker.id === selectedMarkerId ? theme.colors.error : theme.colors.primary}
            anchor={marker.number === undefined ? undefined : CENTER_ANCHOR}
            onPress={() => onSelectMarker?.(marker.id)}
          >
            {marker.number === undefined ? undefined : <NumberBadge number={marker.number} />}
          </Marker>
        ))}
      </Fragment>
    </MapView>
  );
}
