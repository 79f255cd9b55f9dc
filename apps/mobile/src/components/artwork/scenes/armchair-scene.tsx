import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { PottedPlant } from '../parts/potted-plant';
import { Steam } from '../parts/steam';
import { Waterfront } from '../parts/waterfront';
import { drawEllipse, drawPair, drawRectangle, drawRoundArch, drawSeries } from '../path-data';
import type { SceneProps } from '../scene-props';

const { coffee, copperShade, gold, lamplight, porcelain, turquoise } = MATERIAL_COLORS;

const WINDOW = drawRoundArch(248, 196, 140, 164);
const SHELF_SERIES = { start: 74, step: 44, count: 2 };
const SHELVES = drawSeries(SHELF_SERIES, (y) => drawRectangle(20, y, 132, 5));
const TABLE = 'M186 200h92a4 4 0 0 1 0 8H235v40l18 5H211l18-5V208H186a4 4 0 0 1 0-8z';
const CHAIR_LEGS = 'M74 236h8l-6 18h-4zM138 236h8l2 18h-4z';
const CHAIR_ARMS = drawPair(110, 42, (x) => drawRoundArch(x, 238, 22, 52)) + drawRectangle(68, 222, 84, 16);

/** Draws every third book of both shelves, so that three calls give three colours. */
function drawBooks(firstIndex: number): string {
  return drawSeries(SHELF_SERIES, (shelfY, shelfIndex) =>
    drawSeries({ start: 26 + 10 * firstIndex, step: 30, count: 4 - shelfIndex }, (left) => {
      const height = 20 + ((left + shelfY) % 13);
      return drawRectangle(left, shelfY - height, 8.5, height);
    }),
  );
}

const [LIGHT_BOOKS, GOLD_BOOKS, TURQUOISE_BOOKS] = [0, 1, 2].map(drawBooks);

export function ArmchairScene({ palette, landmark }: SceneProps): ReactElement {
  return (
    <>
      <Waterfront palette={palette} landmark={landmark} />
      <Path d={drawRectangle(0, 0, 400, 280) + WINDOW} fill={palette.near} fillRule="evenodd" />
      <Path d={WINDOW} fill="none" stroke={palette.stone} strokeWidth={5} />
      <Path d={drawRectangle(0, 232, 400, 48)} fill={palette.stoneShade} />
      <Path d={drawEllipse(180, 254, 146, 15)} fill={palette.wall} stroke={palette.stone} strokeWidth={3} />
      <Path d={LIGHT_BOOKS} fill={palette.stone} />
      <Path d={GOLD_BOOKS} fill={gold} />
      <Path d={TURQUOISE_BOOKS} fill={turquoise} />
      <Path d={SHELVES + TABLE + CHAIR_LEGS} fill={copperShade} />
      <Path d={drawRoundArch(110, 230, 84, 96)} fill={gold} />
      <Path d="M88 178q22 4 42-4q-2 22 4 40q-22-2-42 4q2-22-4-40z" fill={palette.accent} />
      <Path d={CHAIR_ARMS} fill={MATERIAL_COLORS.crust} />
      <Path d="M82 212h56q6 5 0 11H82q-6-6 0-11zM110 186l10 9l-8 11l-10-9z" fill={lamplight} />
      <Path d="M196 174h34v4c14-2 12 16-4 15l-4 4h14l-4 4H194l-4-4h14q-8-6-8-23z" fill={porcelain} />
      <Path d={drawEllipse(213, 174, 16, 3)} fill={coffee} stroke={porcelain} strokeWidth={2} />
      <Path d="M244 192h32v8H244z" fill={palette.accent} />
      <Steam transform="translate(212 165) scale(0.7)" />
      <PottedPlant palette={palette} transform="translate(340 250) scale(1.25)" />
    </>
  );
}
