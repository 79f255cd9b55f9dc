import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { Sky } from './parts/sky';
import type { SceneVariant } from './scene-variant';

/** Fills its parent and is cropped to the parent's shape. */
export function SceneCanvas({ Scene, palette, landmark, isMirrored }: SceneVariant): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 400 280"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      {/* Never undefined: iOS keeps a removed transform, so a recycled list row would stay mirrored. */}
      <G transform={isMirrored ? 'translate(400 0) scale(-1 1)' : 'scale(1)'}>
        <Sky palette={palette} />
        <Scene palette={palette} landmark={landmark} />
      </G>
    </Svg>
  );
}
