import type { Position } from '@semt/domain';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Icon, NumberBadge } from '@/components/ui';
import type { MapViewProps } from '@/device/map-view';

import { SchematicMap } from './schematic-map';

/** The length of a degree of longitude relative to one of latitude, at 41° north. */
const LONGITUDE_SCALE = 0.755;
const MARKER_SIZE = 44;
const MIN_DRAG_PIXELS = 8;

function DraggableMap(props: MapViewProps): ReactNode {
  const { region, markers, selectedMarkerId, polyline, userPosition, isInteractive = true, bottomInset = 0 } = props;
  const [layout, setLayout] = useState({ width: 390, height: 600 });
  const [center, setCenter] = useState<Position>(region);
  const [dragStart, setDragStart] = useState({ pageX: 0, pageY: 0 });
  const visibleHeight = layout.height - bottomInset;
  const pixelsPerDegree = Math.min(visibleHeight / region.latDelta, layout.width / region.lngDelta / LONGITUDE_SCALE);

  function projectPosition({ lat, lng }: Position): { x: number; y: number } {
    return {
      x: layout.width / 2 + (lng - center.lng) * LONGITUDE_SCALE * pixelsPerDegree,
      y: visibleHeight / 2 - (lat - center.lat) * pixelsPerDegree,
    };
  }

  function getMarkerOffset(position: Position): { left: number; top: number } {
    const { x, y } = projectPosition(position);
    return { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 };
  }

  function finishGesture({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (Math.hypot(pageX - dragStart.pageX, pageY - dragStart.pageY) < MIN_DRAG_PIXELS) {
      props.onSelectMarker?.(undefined);
      return;
    }
    const lat = center.lat + (pageY - dragStart.pageY) / pixelsPerDegree;
    const lng = center.lng - (pageX - dragStart.pageX) / pixelsPerDegree / LONGITUDE_SCALE;
    setCenter({ lat, lng });
    props.onRegionChange?.({ ...region, lat, lng });
  }

  return (
    <View testID="map" style={styles.map} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => isInteractive}
        onResponderGrant={({ nativeEvent }) => setDragStart(nativeEvent)}
        onResponderRelease={finishGesture}
      >
        <SchematicMap polyline={polyline} projectPosition={projectPosition} />
      </View>
      {userPosition && (
        <View style={[styles.marker, getMarkerOffset(userPosition)]}>
          <View style={styles.userDot} />
        </View>
      )}
      {markers.map(({ id, title, number, ...position }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={title}
          style={[styles.marker, getMarkerOffset(position)]}
          onPress={() => props.onSelectMarker?.(id)}
        >
          {number === undefined ? (
            <Icon
              name="location"
              size={id === selectedMarkerId ? MARKER_SIZE : 32}
              color={id === selectedMarkerId ? 'error' : 'primaryDark'}
            />
          ) : (
            <NumberBadge number={number} />
          )}
        </Pressable>
      ))}
    </View>
  );
}

export function FakeMapView(props: MapViewProps): ReactNode {
  // A new key discards the user's drags, as a camera move does.
  return <DraggableMap key={JSON.stringify(props.region)} {...props} />;
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  userDot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: '#ffffff',
    backgroundColor: '#2f7de1',
  },
});
