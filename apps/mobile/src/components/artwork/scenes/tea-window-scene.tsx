import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { Gulls } from '../parts/gulls';
import { CAT } from '../parts/silhouettes';
import { TeaGlass } from '../parts/tea-glass';
import { Waterfront } from '../parts/waterfront';
import { drawEllipse, drawPair, drawRectangle, drawRoundArch, drawSeries } from '../path-data';
import type { SceneProps } from '../scene-props';

const WINDOW = drawRoundArch(200, 210, 236, 196);
const WALL = drawRectangle(0, 0, 400, 280) + WINDOW;
const TILES = drawSeries({ start: 14, step: 32, count: 6 }, (y) =>
  drawPair(200, 172, (x) => `M${x} ${y}q3 9 11 12q-8 3-11 12q-3-9-11-12q8-3 11-12z`),
);
const SIMIT = drawEllipse(262, 229, 29, 10);

export function TeaWindowScene({ palette, landmark }: SceneProps): ReactElement {
  return (
    <>
      <Waterfront palette={palette} landmark={landmark} />
      <Gulls color={palette.sun} transform="translate(190 68) scale(0.6)" />
      <Path d={WALL} fill={palette.wall} fillRule="evenodd" />
      <Path d={drawRoundArch(200, 216, 252, 210)} fill="none" stroke={palette.wallShade} strokeWidth={14} />
      <Path d={WINDOW} fill="none" stroke={palette.stone} strokeWidth={5} />
      <Path d={TILES} fill={palette.stone} opacity={0.35} />
      <Path d={drawRectangle(0, 206, 400, 74)} fill={palette.stoneShade} />
      <Path d="M82 206H318L350 280H10z" fill={palette.stone} opacity={0.55} />
      <Path d={CAT} transform="translate(306 210) scale(0.95)" fill={palette.ink} />
      <TeaGlass palette={palette} transform="translate(152 232) scale(1.2)" />
      <Path d={drawEllipse(262, 235, 47, 15)} fill={MATERIAL_COLORS.porcelain} />
      <Path d={SIMIT} fill="none" stroke={MATERIAL_COLORS.crust} strokeWidth={13} />
      <Path
        d={SIMIT}
        transform="translate(0 -2)"
        fill="none"
        stroke={MATERIAL_COLORS.pastry}
        strokeWidth={5}
        strokeDasharray="1.5 5"
      />
    </>
  );
}
