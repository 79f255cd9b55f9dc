import { useTheme } from '@rneui/themed';
import type { Position } from '@semt/domain';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  // Apple Maps does not report whether a gesture caused a region change.
  const hasGestureRef = useRef(false);
  const cameraRegion = useMemo(
    () => ({ latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta }),
    [lat, lng, latDelta, lngDelta],
  );

  useEffect(() => {
    // Android drops a camera move that arrives before the map is ready.
    if (isMapReady) {
      hasGestureRef.current = false;
      mapRef.current?.animateToRegion(cameraRegion);
    }
  }, [cameraRegion, isMapReady]);

  function recordGesture(): void {
    hasGestureRef.current = true;
  }

  function handleRegionChange({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): void {
    if (hasGestureRef.current) {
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
      mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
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
      {markers.map((marker) => (
        <Marker
          key={`${marker.id}:${marker.number}`}
          coordinate={convertToLatLng(marker)}
          title={marker.title}
          pinColor={marker.id === selectedMarkerId ? theme.colors.error : theme.colors.primary}
          anchor={marker.number === undefined ? undefined : CENTER_ANCHOR}
          onPress={() => onSelectMarker?.(marker.id)}
        >
          {marker.number === undefined ? undefined : <NumberBadge number={marker.number} />}
        </Marker>
      ))}
    </MapView>
  );
}
