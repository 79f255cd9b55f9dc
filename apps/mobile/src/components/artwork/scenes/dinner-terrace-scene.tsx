import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { StringLights } from '../parts/string-lights';
import { Waterfront } from '../parts/waterfront';
import { drawEllipse, drawPair, drawRectangle, drawSeries } from '../path-data';
import type { SceneProps } from '../scene-props';

const { lamplight, porcelain, porcelainShade, rose } = MATERIAL_COLORS;

const BALUSTRADE =
  drawRectangle(0, 196, 400, 6) +
  drawRectangle(0, 232, 400, 48) +
  drawSeries({ start: 8, step: 16, count: 25 }, (x) => `M${x - 2} 200h4v8q6 12 0 20v6h-4v-6q-6-8 0-20z`);
const CHAIRS =
  'M92 262l6-40C88 190 84 164 96 162S112 190 108 222M98 222h36l4 40M308 262l-6-40C312 190 316 164 304 162S288 190 292 222M302 222h-36l-4 40';
const GLASSES = drawPair(200, 27, (x) => `M${x - 7} 167h14l-2 20h-10z`);
const VINE =
  drawSeries({ start: -4, step: 17, count: 8 }, (x, index) =>
    drawEllipse(x, 34 - index * 5 + (index % 2) * 9, 26 - index * 2),
  ) +
  drawEllipse(4, 70, 18) +
  drawEllipse(20, 0, 50, 24);
const BLOSSOMS = drawSeries({ start: 4, step: 5, count: 22 }, (x, index) =>
  drawEllipse(x, 4 + ((index * 29) % (84 - index * 3)), 3 + (index % 3)),
);

export function DinnerTerraceScene({ palette, landmark }: SceneProps): ReactElement {
  return (
    <>
      <Waterfront palette={palette} landmark={landmark} />
      <Path d={BALUSTRADE} fill={palette.near} />
      <StringLights palette={palette} />
      <Path d={VINE} fill={palette.foliage} />
      <Path d={BLOSSOMS} fill={rose} />
      <Path d={drawEllipse(200, 262, 140, 13)} fill={MATERIAL_COLORS.gold} opacity={0.4} />
      <Path
        d={CHAIRS + 'M200 240v22m-20 2h40'}
        fill="none"
        stroke={palette.ink}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path d="M138 192H262l8 52q-18 8-35 2q-17 8-35 2q-18 6-35-2q-17 6-35-2z" fill={porcelainShade} />
      <Path d={drawEllipse(200, 192, 62, 9) + GLASSES} fill={porcelain} />
      <Path
        d={'M186 184h28l5 16v38l-19 10l-19-10v-38z' + drawPair(200, 83, (x) => drawEllipse(x, 218, 20, 5))}
        fill={palette.accent}
      />
      <Path
        d={drawPair(200, 43, (x) => drawEllipse(x, 192, 13, 3)) + 'M193 192l5-8h4l5 8z'}
        fill={MATERIAL_COLORS.gold}
      />
      <Path d={drawEllipse(200, 156, 15)} fill={lamplight} opacity={0.4} />
      <Path d="M197 165h6v20h-6zM200 147q8 13 0 16q-8-3 0-16z" fill={palette.sun} />
    </>
  );
}
