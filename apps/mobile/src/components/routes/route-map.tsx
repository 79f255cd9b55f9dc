import { makeStyles } from '@rneui/themed';
import type { RouteStop } from '@semt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePlaceText } from '@/components/places/use-place-text';
import { useDeviceServices } from '@/device/device-services';
import { calculateBoundingRegion } from '@/lib/map-region';

export function RouteMap({ stops }: { stops: RouteStop[] }): ReactNode {
  const styles = useStyles();
  const { MapView } = useDeviceServices();
  const { formatName } = usePlaceText();
  if (!MapView || stops.length === 0) {
    return null;
  }

  const markers = stops.map(({ place }, index) => ({
    id: place.id,
    lat: place.lat,
    lng: place.lng,
    title: formatName(place),
    number: index + 1,
  }));
  return (
    <View style={styles.map}>
      <MapView region={calculateBoundingRegion(markers)} markers={markers} polyline={markers} isInteractive={false} />
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  map: { aspectRatio: 16 / 10, overflow: 'hidden', borderRadius: radius.cover },
}));
