import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { Waterfront } from '../parts/waterfront';
import { drawDome, drawEllipse, drawSeries } from '../path-data';
import type { SceneProps } from '../scene-props';

const TRUNKS =
  'M96 240q10-50 4-92L70 106l7-4l29 32l4-44h9l2 46l30-30l5 6l-34 42q-2 50 10 86z' +
  'M316 216q5-36 2-60l-16-24l4-3l16 18l14-24l5 3l-12 32q0 30 6 58z';
const CROWNS =
  drawEllipse(56, 88, 46, 34) +
  drawEllipse(112, 62, 58, 44) +
  drawEllipse(166, 92, 42, 28) +
  drawEllipse(108, 98, 40, 20) +
  drawEllipse(300, 122, 28, 20) +
  drawEllipse(332, 100, 36, 30) +
  drawEllipse(362, 124, 30, 20);
const CROWN_HIGHLIGHTS =
  drawDome(128, 56, 36, 32) +
  drawDome(96, 56, 22, 16) +
  drawDome(176, 92, 28, 22) +
  drawDome(148, 92, 16, 12) +
  drawDome(58, 84, 28, 22) +
  drawDome(340, 98, 24, 22) +
  drawDome(368, 124, 20, 15) +
  drawDome(300, 120, 17, 13);
const BENCH = 'M236 196h58v5h-58zM236 204h58v5h-58zM232 213h66v5h-66z';
const TULIP_SERIES = { start: 10, step: 19, count: 21 };

function getTulipTop(index: number): number {
  return 236 + ((index * 7) % 4) * 6;
}

function drawTulips(parity: number): string {
  return drawSeries(TULIP_SERIES, (x, index) =>
    index % 2 === parity ? `M${x - 6} ${getTulipTop(index)}l3.5 4l2.5-6l2.5 6l3.5-4q2 15-6 15t-6-15z` : '',
  );
}

const EVEN_TULIPS = drawTulips(0);
const ODD_TULIPS = drawTulips(1);
const STEMS = drawSeries(
  TULIP_SERIES,
  (x, index) => `M${x - 1} ${getTulipTop(index) + 12}h2V274l9-14l-4 20h-12l-4-18l8 12z`,
);

export function PlaneTreesScene({ palette, landmark }: SceneProps): ReactElement {
  return (
    <>
      <Waterfront palette={palette} landmark={landmark} />
      <Path d="M0 180Q90 178 190 200Q300 204 400 186V280H0z" fill={palette.foliageLight} />
      <Path d="M176 198l22 2C170 216 250 236 250 280H150C190 240 140 214 176 198z" fill={palette.stoneShade} />
      <Path d={drawEllipse(96, 238, 66, 8) + drawEllipse(290, 226, 66, 7)} fill={palette.foliage} opacity={0.5} />
      <Path d={TRUNKS + 'M240 194h3v34h-3zM287 194h3v34h-3z'} fill={palette.ink} />
      <Path
        d={drawEllipse(113, 172, 4, 9) + drawEllipse(108, 200, 3, 7) + drawEllipse(118, 220, 4, 8)}
        fill={palette.stoneShade}
        opacity={0.6}
      />
      <Path d={CROWNS + STEMS} fill={palette.foliage} />
      <Path d={CROWN_HIGHLIGHTS} fill={palette.foliageLight} />
      <Path d={BENCH + EVEN_TULIPS} fill={palette.accent} />
      <Path d={ODD_TULIPS} fill={MATERIAL_COLORS.lamplight} />
    </>
  );
}
