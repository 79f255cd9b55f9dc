import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MATERIAL_COLORS, type ScenePalette } from '@/theme/artwork-palettes';

import { drawEllipse, drawSeries } from '../path-data';

function drawBulbs(radius: number): string {
  return drawSeries({ start: 20, step: 40, count: 10 }, (x) => drawEllipse(x, 61 - (x - 200) ** 2 / 1000, radius));
}

const BULBS = drawBulbs(4.5);
const HALOS = drawBulbs(11);

export function StringLights({ palette }: { palette: ScenePalette }): ReactElement {
  return (
    <>
      <Path d={HALOS} fill={MATERIAL_COLORS.lamplight} opacity={0.28} />
      <Path d="M0 16Q200 96 400 16" fill="none" stroke={palette.ink} strokeWidth={1.5} />
      <Path d={BULBS} fill={palette.sun} stroke={MATERIAL_COLORS.lamplight} strokeWidth={1.5} />
    </>
  );
}
