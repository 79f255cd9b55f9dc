import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { ScenePalette } from '@/theme/artwork-palettes';

import { drawEllipse, drawRectangle, drawSeries } from '../path-data';
import { GradientPath } from './gradient-path';

const SKY = drawRectangle(0, 0, 400, 180);
const SUN = drawEllipse(258, 96, 25);
const HALO = drawEllipse(258, 96, 40);
const CRESCENT = 'M262 76a20 20 0 1 0 14 29a17 17 0 0 1-14-29z';
export const STARS = drawSeries({ start: 9, step: 17, count: 23 }, (x, index) =>
  drawEllipse(x, 10 + ((index * index * 37) % 109), index % 3 === 0 ? 1.3 : 0.8),
);
const CLOUDS =
  'M28 84q2-9 14-9q5-15 22-13q12 1 16 12q16-4 21 6q14-1 19 4zM292 56q3-8 14-7q6-12 20-10q10 2 13 10q17-2 23 7z' +
  'M150 46h56a3 3 0 0 1 0 6h-56a3 3 0 0 1 0-6zM268 112h70a3 3 0 0 1 0 6h-70a3 3 0 0 1 0-6z';

export function Sky({ palette }: { palette: ScenePalette }): ReactElement {
  return (
    <>
      <GradientPath d={SKY} colors={palette.sky} />
      <Path d={HALO} fill={palette.sun} opacity={palette.isNight ? 0.07 : 0.24} />
      <Path d={palette.isNight ? CRESCENT + STARS : SUN} fill={palette.sun} />
      <Path d={CLOUDS} fill={palette.cloud} opacity={0.65} />
    </>
  );
}
