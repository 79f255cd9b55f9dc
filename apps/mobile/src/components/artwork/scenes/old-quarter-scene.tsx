import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { Gulls } from '../parts/gulls';
import { GALATA_TOWER, GALATA_WINDOWS, MOSQUE } from '../parts/silhouettes';
import { drawCypress, drawRectangle, drawRoundArch, drawSeries } from '../path-data';
import type { SceneProps } from '../scene-props';

const { lamplight, pastry } = MATERIAL_COLORS;

const HOUSE_WIDTH = 50;

function getEavesY(left: number): number {
  return 168 + (((left / HOUSE_WIDTH) * 17) % 28);
}

function drawFacade(left: number): string {
  return drawRectangle(left, getEavesY(left), HOUSE_WIDTH, 90);
}

const ALL_HOUSES = { start: 0, step: HOUSE_WIDTH, count: 8 };
const EVERY_THIRD_HOUSE = { step: 3 * HOUSE_WIDTH, count: 3 };
const PAINTED_FACADES = drawSeries({ ...EVERY_THIRD_HOUSE, start: 0 }, drawFacade);
const YELLOW_FACADES = drawSeries({ ...EVERY_THIRD_HOUSE, start: HOUSE_WIDTH }, drawFacade);
const RED_FACADES = drawSeries({ ...EVERY_THIRD_HOUSE, start: 2 * HOUSE_WIDTH }, drawFacade);
const ROOFS_AND_DOORS = drawSeries(
  ALL_HOUSES,
  (left) => `M${left - 4} ${getEavesY(left) + 1}l16-14h26l16 14z` + drawRoundArch(left + 25, 252, 13, 20),
);
const BAY_SHADOWS = drawSeries(ALL_HOUSES, (left) => `M${left} ${getEavesY(left) + 31}h50l-7 7h-36z`);
const WINDOWS = drawSeries(ALL_HOUSES, (left) =>
  drawSeries({ start: left + 11, step: 14, count: 3 }, (x) => drawRoundArch(x, getEavesY(left) + 25, 8, 17)),
);

export function OldQuarterScene({ palette }: SceneProps): ReactElement {
  return (
    <>
      <Path d="M0 150Q90 130 200 152T400 140V250H0z" fill={palette.far} />
      <Path
        d={MOSQUE + drawRectangle(-170, -1, 520, 80)}
        transform="translate(140 154) scale(0.84)"
        fill={palette.middle}
      />
      <G transform="translate(296 176) scale(1.2)">
        <Path d={GALATA_TOWER} fill={palette.middle} />
        <Path d={GALATA_WINDOWS} fill={lamplight} />
      </G>
      <Path
        d={drawCypress(246, 190, 70) + drawCypress(346, 190, 84) + drawCypress(28, 190, 80)}
        fill={palette.foliage}
      />
      <Path d={PAINTED_FACADES} fill={palette.wall} />
      <Path d={YELLOW_FACADES} fill={pastry} />
      <Path d={RED_FACADES} fill={palette.accent} />
      <Path d={BAY_SHADOWS} fill={palette.ink} opacity={0.25} />
      <Path d={WINDOWS} fill={palette.isNight ? lamplight : palette.near} stroke={palette.stone} strokeWidth={1.8} />
      <Path d={ROOFS_AND_DOORS} fill={palette.ink} />
      <Path d={drawRectangle(0, 251, 400, 29)} fill={palette.near} />
      <Path
        d="M0 260H400M-12 270H400"
        stroke={palette.middle}
        strokeWidth={4}
        strokeDasharray="14 10"
        strokeLinecap="round"
      />
      <Gulls color={palette.sun} transform="translate(140 50) scale(0.6)" />
    </>
  );
}
