import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { Awning } from '../parts/awning';
import { Waterfront } from '../parts/waterfront';
import { drawEllipse, drawPointedArch, drawRectangle, drawSeries } from '../path-data';
import type { SceneProps } from '../scene-props';

const { coffee, crust, pastry, pistachio, porcelain, rose, tomato } = MATERIAL_COLORS;

const SCOOP = 'M-29-6a30 32 0 1 1 58 0q6 12-8 13q-7 7-14 1q-7 8-14 0q-7 6-14-1q-14-1-8-13z';
const WAFFLE = 'M-23 14L11 56M-6 8L17 36M-14 46L6 74M23 14L-11 56M6 8L-17 36M14 46L-6 74';

function Cone({
  transform,
  lowerColor,
  upperColor,
}: {
  transform: string;
  lowerColor: string;
  upperColor: string;
}): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-27 0H27L0 96z" fill={pastry} stroke={crust} strokeWidth={2} />
      <Path d={WAFFLE} stroke={crust} strokeWidth={2} />
      <Path d={SCOOP} fill={lowerColor} />
      <Path d={SCOOP} transform="translate(0 -36) scale(0.84)" fill={upperColor} />
      <Path d={drawEllipse(2, -78, 7)} fill={tomato} />
    </G>
  );
}

export function IceCreamScene({ palette, landmark }: SceneProps): ReactElement {
  return (
    <>
      <Waterfront palette={palette} landmark={landmark} />
      <Awning palette={palette} color={palette.accent} />
      <Cone transform="translate(124 168) rotate(-9) scale(0.85)" lowerColor={coffee} upperColor={rose} />
      <Cone transform="translate(276 168) rotate(9) scale(0.85)" lowerColor={rose} upperColor={pistachio} />
      <Cone transform="translate(200 152)" lowerColor={pistachio} upperColor={porcelain} />
      <Path d={drawRectangle(0, 226, 400, 54)} fill={palette.wall} />
      <Path
        d={drawSeries({ start: 20, step: 40, count: 10 }, (x) => drawPointedArch(x, 280, 26, 38))}
        fill={palette.wallShade}
      />
      <Path d={drawRectangle(0, 220, 400, 11)} fill={palette.stone} />
    </>
  );
}
