import type { Category } from '@semt/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { Sky } from './parts/sky';
import { selectSceneVariant } from './scene-variant';

interface PlaceSceneProps {
  category: Category;
  placeId: string;
  /** Lets the cover suit the place: domes for a mosque, walls for a fortress. */
  placeName?: string;
}

/** The cover of a place without a photo. It fills its parent and is cropped to the parent's shape. */
export const PlaceScene = memo(function PlaceScene({
  category,
  placeId,
  placeName = '',
}: PlaceSceneProps): ReactElement {
  const { Scene, palette, landmark, isMirrored } = selectSceneVariant(category, placeId, placeName);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 400 280"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <G transform={isMirrored ? 'translate(400 0) scale(-1 1)' : undefined}>
        <Sky palette={palette} />
        <Scene palette={palette} landmark={landmark} />
      </G>
    </Svg>
  );
});
