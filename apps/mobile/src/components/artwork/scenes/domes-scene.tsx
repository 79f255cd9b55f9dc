import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Gulls } from '../parts/gulls';
import { MOSQUE_DOMES, MOSQUE_WALLS, MOSQUE_WINDOWS } from '../parts/silhouettes';
import { Sea } from '../parts/waterfront';
import { drawCypress, drawDome, drawEllipse, drawPair, drawPointedArch, drawSeries, drawTriangle } from '../path-data';
import type { SceneProps } from '../scene-props';

const SHADED_WALLS = 'M-63-30h22V0h-22zM-47-45h16v15h-16zM-27-64h11v19h-11zM-98-14h35V0h-35zM-63-30H63v2H-63z';
const ROOFS =
  MOSQUE_DOMES +
  drawDome(0, -38, 20, 15) +
  drawPair(0, 74, (x) => drawTriangle(x, -102, 6.5, 28)) +
  drawPair(0, 96, (x) => drawTriangle(x, -81, 6.5, 23));
const WINDOWS =
  MOSQUE_WINDOWS +
  drawSeries({ start: 20, step: 16, count: 3 }, (offsetX) =>
    drawPair(0, offsetX, (x) => drawPointedArch(x, -5, 9, 17)),
  ) +
  drawPointedArch(0, 0, 15, 25);
const CYPRESSES =
  drawCypress(36, 250, 124) + drawCypress(12, 250, 90) + drawCypress(364, 250, 112) + drawCypress(388, 250, 140);
const HEDGE = drawSeries({ start: 0, step: 31, count: 14 }, (x, index) =>
  drawEllipse(x, 246, 21, 19 + ((index * 5) % 9)),
);

export function DomesScene({ palette }: SceneProps): ReactElement {
  return (
    <>
      <Sea palette={palette} />
      <G transform="translate(200 228) scale(1.36)">
        <Path d={MOSQUE_WALLS} transform="translate(-1.2 0)" fill={palette.middle} />
        <Path d={MOSQUE_WALLS} fill={palette.stone} />
        <Path d={SHADED_WALLS} fill={palette.stoneShade} />
        <Path d={ROOFS} fill={palette.near} />
        <Path d="M4-85Q23-82 25-66H15Q14-79 4-85zM3-51Q16-49 18-40H11Q10-47 3-51z" fill={palette.far} opacity={0.6} />
        <Path d={WINDOWS} fill={palette.middle} />
      </G>
      <Path d={HEDGE} fill={palette.foliageLight} />
      <Path d={CYPRESSES + 'M0 240Q90 258 200 250T400 240V280H0z'} fill={palette.foliage} />
      <Gulls color={palette.sun} transform="translate(156 76) scale(0.75)" />
    </>
  );
}
