import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { Lantern } from '../parts/lantern';
import { Tabletop } from '../parts/tabletop';
import { Waterfront } from '../parts/waterfront';
import { drawEllipse, drawPointedArch, drawRectangle, drawSeries } from '../path-data';
import type { SceneProps } from '../scene-props';

const { cobalt, copper, copperShade, lamplight, porcelain, tomato, turquoise } = MATERIAL_COLORS;

const WINDOWS = drawSeries({ start: 76, step: 124, count: 3 }, (x) => drawPointedArch(x, 196, 104, 168));
const LID =
  'M128 212C128 170 166 160 188 148Q196 142 196 134h8Q204 142 212 148C234 160 272 170 272 212Q200 228 128 212z';
const LID_SHADE = 'M128 212C128 170 166 160 188 148Q196 142 196 134h3C198 160 160 170 160 218Q142 216 128 212z';
const JUG = 'M292 150h28l-5 10v10C338 186 330 214 318 224H294C282 214 274 186 297 170V160z';
const POMEGRANATES = drawEllipse(92, 224, 17, 16) + 'M87 210l-2-9l5 3l2-5l3 5l4-3l-2 9z' + drawEllipse(68, 238, 13, 12);

export function CopperDishScene({ palette, landmark }: SceneProps): ReactElement {
  return (
    <>
      <Waterfront palette={palette} landmark={landmark} />
      <Path d={drawRectangle(0, 0, 400, 280) + WINDOWS} fill={palette.wallShade} fillRule="evenodd" />
      <Path d={WINDOWS} fill="none" stroke={palette.wall} strokeWidth={7} />
      <Lantern palette={palette} color={tomato} transform="translate(138 64) scale(0.85)" />
      <Lantern palette={palette} color={turquoise} transform="translate(262 54) scale(0.85)" />
      <Tabletop palette={palette} />
      <Path d={drawEllipse(194, 230, 92, 14) + drawEllipse(302, 225, 24, 5)} fill={palette.ink} opacity={0.22} />
      <Path d={drawEllipse(200, 218, 88, 16)} fill={copperShade} stroke={lamplight} strokeWidth={2.5} />
      <Path d={LID} fill={copper} />
      <Path d={LID_SHADE} fill={copperShade} opacity={0.55} />
      <Path d="M200 114q15 16 0 23q-15-7 0-23zM220 162q30 12 38 28q-16-16-38-28z" fill={lamplight} />
      <Path
        d="M136 201Q200 216 266 201"
        fill="none"
        stroke={lamplight}
        strokeWidth={4.5}
        strokeDasharray="0.1 9"
        strokeLinecap="round"
      />
      <Path d={JUG} fill={porcelain} />
      <Path d="M297 164h18v5h-18zM297 186l5 5l4-9l4 9l5-5q2 21-9 21t-9-21zM288 214h36l-3 6h-30z" fill={cobalt} />
      <Path d={POMEGRANATES} fill={tomato} />
    </>
  );
}
