import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import {
  drawCypress,
  drawDome,
  drawEllipse,
  drawPair,
  drawRectangle,
  drawRoundArch,
  drawSeries,
  drawTriangle,
} from '../path-data';
import type { SceneProps } from '../scene-props';

const COLUMN_SERIES = { start: 125, step: 50, count: 4 };
const COLUMNS = drawSeries(COLUMN_SERIES, (x) => `M${x - 12} 120h24l-4 8l1 80h3v6h-24v-6h3l1-80z`);
const COLUMN_SHADES = drawSeries(COLUMN_SERIES, (x) => drawRectangle(x - 8, 128, 5, 80));
const PEDIMENT = drawTriangle(200, 102, 204, 46) + drawRectangle(108, 101, 184, 20);
const STEPS = 'M104 213H296v9h12v9h12v10H80v-10h12v-9h12z';
const WING_WINDOWS = drawSeries({ start: 110, step: 30, count: 3 }, (offsetX) =>
  drawPair(200, offsetX, (x) => drawRoundArch(x, 202, 15, 44)),
);
const BANNERS = drawPair(200, 50, (x) => `M${x - 11} 124h22v62l-11-8l-11 8z`);
const ORNAMENTS = drawRoundArch(200, 213, 24, 56) + drawPair(200, 50, (x) => `M${x} 140l6 10l-6 10l-6-10z`);

export function MuseumScene({ palette }: SceneProps): ReactElement {
  return (
    <>
      <Path d={drawRectangle(0, 138, 400, 94)} fill={palette.stoneShade} />
      <Path d={WING_WINDOWS + 'M0 124H400v12H0z'} fill={palette.middle} />
      <Path d="M0 138H400M0 210H400" stroke={palette.stone} strokeWidth={5} />
      <Path d={drawRectangle(116, 118, 168, 98) + drawRectangle(0, 230, 400, 50)} fill={palette.near} />
      <Path d={BANNERS} fill={palette.accent} />
      <Path d={ORNAMENTS} fill={MATERIAL_COLORS.lamplight} />
      <Path d={PEDIMENT + COLUMNS + STEPS} fill={palette.stone} stroke={palette.stoneShade} strokeWidth={1} />
      <Path
        d={COLUMN_SHADES + drawTriangle(200, 97, 144, 31) + 'M104 220H296v3H104zM92 229H308v3H92z'}
        fill={palette.stoneShade}
      />
      <Path d="M96 102L200 55L304 102" fill="none" stroke={palette.middle} strokeWidth={4} strokeLinecap="round" />
      <Path d="M114 110H288" stroke={palette.stoneShade} strokeWidth={6} strokeDasharray="4 4" />
      <Path d={drawEllipse(200, 85, 8)} fill={palette.stone} />
      <Path d="M130 241H270L310 280H90z" fill={palette.stone} opacity={0.25} />
      <Path d={drawPair(200, 150, (x) => drawCypress(x, 248, 156))} fill={palette.foliage} />
      <Path
        d={drawPair(200, 176, (x) => drawDome(x, 252, 30, 28)) + drawPair(200, 140, (x) => drawDome(x, 252, 18))}
        fill={palette.foliageLight}
      />
    </>
  );
}
