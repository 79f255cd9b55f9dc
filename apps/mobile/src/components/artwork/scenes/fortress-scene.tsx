import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { Gulls } from '../parts/gulls';
import { Sea } from '../parts/waterfront';
import { drawCypress, drawEllipse, drawPointedArch, drawRectangle, drawRoundArch, drawSeries } from '../path-data';
import type { SceneProps } from '../scene-props';

function drawTower(left: number, top: number, merlonCount: number): string {
  return (
    drawRectangle(left, top, merlonCount * 14 - 5, 250 - top) +
    drawSeries({ start: left, step: 14, count: merlonCount }, (x) => drawRectangle(x, top - 9, 9, 10))
  );
}

const CURTAIN_WALLS = drawTower(-4, 150, 8) + drawTower(150, 164, 8);
const TOWERS = drawTower(88, 98, 6) + drawTower(102, 70, 4) + drawTower(250, 134, 5);
const TOWER_SHADES =
  drawTower(88, 98, 2) + 'M102 61h9v9h5v19h-14z' + drawTower(250, 134, 1) + 'M88 108h79v4H88zM250 144h65v4H250z';
const OPENINGS =
  drawPointedArch(208, 244, 34, 58) +
  drawRoundArch(136, 146, 9, 22) +
  drawRoundArch(136, 196, 9, 22) +
  drawRoundArch(286, 184, 9, 22);
const MASONRY = 'M116 158h14M146 166h14M118 208h12M148 124h12M266 198h14M294 208h14M296 158h12M130 80h14';
const SHRUBS =
  drawSeries({ start: 0, step: 27, count: 7 }, (x, index) =>
    drawEllipse(x, 214 + index * 6, 24, 20 + (index % 2) * 8),
  ) +
  drawEllipse(262, 246, 26, 20) +
  drawEllipse(304, 250, 30, 24);
const JUDAS_TREE =
  drawEllipse(48, 190, 20) + drawEllipse(72, 200, 18) + drawEllipse(28, 204, 17) + drawEllipse(52, 210, 20, 14);

export function FortressScene({ palette }: SceneProps): ReactElement {
  return (
    <>
      <Sea palette={palette} />
      <Path
        d={drawCypress(30, 170, 96) + drawCypress(58, 170, 76) + drawCypress(190, 190, 78)}
        fill={palette.foliage}
      />
      <Path d={CURTAIN_WALLS + TOWERS} transform="translate(-3 -1)" fill={palette.middle} />
      <Path d={CURTAIN_WALLS} fill={palette.stoneShade} />
      <Path d={TOWERS} fill={palette.stone} />
      <Path d={TOWER_SHADES} fill={palette.stoneShade} />
      <Path d={MASONRY} stroke={palette.stoneShade} strokeWidth={4} />
      <Path d={OPENINGS} fill={palette.near} />
      <Path d={SHRUBS} fill={palette.foliageLight} />
      <Path d={JUDAS_TREE} fill={MATERIAL_COLORS.rose} />
      <Path d="M0 232Q100 250 200 242T372 280H0zM48 240V214l-10-14l13 9l11-13l-8 18V240z" fill={palette.foliage} />
      <Path d="M191 242h34q-6 20 30 38H176q22-18 15-38z" fill={palette.stoneShade} />
      <Gulls color={palette.sun} transform="translate(212 72) scale(0.75)" />
    </>
  );
}
