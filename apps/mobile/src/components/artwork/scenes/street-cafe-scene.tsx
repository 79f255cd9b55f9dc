import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { Awning } from '../parts/awning';
import { PottedPlant } from '../parts/potted-plant';
import { CAT } from '../parts/silhouettes';
import { Waterfront } from '../parts/waterfront';
import { drawDome, drawEllipse, drawPair, drawRectangle, drawRoundArch, drawSeries } from '../path-data';
import type { SceneProps } from '../scene-props';

const { lamplight, porcelain } = MATERIAL_COLORS;

const SIDE_HOUSE = 'M0 96L48 70L100 96V240H0z';
const SIDE_WINDOWS = drawSeries(
  { start: 20, step: 28, count: 3 },
  (x) => drawRoundArch(x, 140, 15, 30) + drawRoundArch(x, 200, 15, 34),
);
const BAY_WINDOW = 'M152 50h96v58l-12 14h-72l-12-14z';
const UPPER_WINDOWS =
  drawSeries({ start: 172, step: 28, count: 3 }, (x) => drawRoundArch(x, 100, 20, 42)) +
  drawPair(200, 76, (x) => drawRectangle(x - 10, 64, 20, 36));
const SHOP_WINDOWS = drawPair(200, 57, (x) => drawRectangle(x - 29, 144, 58, 66)) + drawRectangle(183, 144, 34, 90);
const FURNITURE = drawPair(
  200,
  66,
  (x) => `M${x} 218v30m-10 0h20M${x - 38} 204l3 25h15v19m-15-19l-2 19M${x + 38} 204l-3 25h-15v19m15-19l2 19`,
);
const TABLES = drawPair(200, 66, (x) => drawEllipse(x, 217, 21, 3.5) + `M${x - 5} 206h10l-2 8h-6z`);

export function StreetCafeScene({ palette, landmark }: SceneProps): ReactElement {
  return (
    <>
      <G transform="translate(116 0)">
        <Waterfront palette={palette} landmark={landmark} />
      </G>
      <Path d={SIDE_HOUSE} fill={palette.stoneShade} />
      <Path d={SIDE_WINDOWS} fill={palette.middle} stroke={palette.stone} strokeWidth={2} />
      <Path d="M-4 98L48 70L100 96" fill="none" stroke={palette.accent} strokeWidth={6} />
      <Path d={drawRectangle(100, 48, 200, 190)} fill={palette.wall} />
      <Path d={BAY_WINDOW + drawRectangle(100, 130, 200, 108)} fill={palette.wallShade} />
      <Path d="M88 52L124 30H276L312 52zM0 234H400V280H0z" fill={palette.near} />
      <Path d={UPPER_WINDOWS} fill={palette.isNight ? lamplight : palette.far} stroke={palette.stone} strokeWidth={3} />
      <Path d="M114 80h20M162 80h76M266 80h20" stroke={palette.stone} strokeWidth={2} />
      <Path d={SHOP_WINDOWS} fill={lamplight} stroke={palette.ink} strokeWidth={3} />
      <Path
        d={drawPair(200, 57, (x) => drawDome(x, 178, 9) + drawRectangle(x - 0.6, 150, 1.2, 20))}
        fill={palette.accent}
      />
      <Path d="M114 235H286L330 280H70z" fill={MATERIAL_COLORS.gold} opacity={0.6} />
      <Awning palette={palette} color={palette.accent} transform="translate(106 124) scale(0.47 0.66)" />
      <Path d={FURNITURE} fill="none" stroke={palette.ink} strokeWidth={3} strokeLinecap="round" />
      <Path d={TABLES} fill={porcelain} />
      <PottedPlant palette={palette} transform="translate(66 246) scale(0.8)" />
      <PottedPlant palette={palette} transform="translate(326 246) scale(0.5)" />
      <Path d={CAT} transform="translate(199 240) scale(0.45)" fill={palette.ink} />
    </>
  );
}
