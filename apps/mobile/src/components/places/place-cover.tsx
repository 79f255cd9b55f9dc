import { makeStyles } from '@rneui/themed';
import type { PlaceSummary } from '@semt/domain';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { PlaceScene } from '@/components/artwork/place-scene';
import { getServerUrl } from '@/lib/api/server-url';

interface PlaceCoverProps extends ViewProps {
  place: Pick<PlaceSummary, 'id' | 'category' | 'name'> & Partial<Pick<PlaceSummary, 'coverPhoto'>>;
  /** Defaults to the thumbnail of the place's cover photo. */
  photoUrl?: string;
}

/** The place's photo, or its drawn scene when there is none or it cannot be loaded. `style` gives the size. */
export function PlaceCover(props: PlaceCoverProps): ReactNode {
  const { place, photoUrl = place.coverPhoto?.thumbnailUrl, style, children, ...viewProps } = props;
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string>();

  return (
    <View style={[styles.cover, style]} {...viewProps}>
      {photoUrl && photoUrl !== failedUrl ? (
        <Image
          source={getServerUrl(photoUrl)}
          recyclingKey={photoUrl}
          transition={200}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(photoUrl)}
        />
      ) : (
        <PlaceScene category={place.category} placeId={place.id} placeName={place.name} />
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  cover: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.surfaceStrong },
}));
