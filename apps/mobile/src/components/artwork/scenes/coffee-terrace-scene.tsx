import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { Awning } from '../parts/awning';
import { Steam } from '../parts/steam';
import { Tabletop } from '../parts/tabletop';
import { Waterfront } from '../parts/waterfront';
import { drawEllipse, drawRoundArch, drawSeries } from '../path-data';
import type { SceneProps } from '../scene-props';

const { cobalt, coffee, copper, copperShade, crust, gold, porcelain, porcelainShade, tomato } = MATERIAL_COLORS;

const RAILING = 'M0 196H400' + drawSeries({ start: 0, step: 20, count: 21 }, (x) => drawRoundArch(x, 284, 20, 84));
const CUP = 'M112 164H196C196 200 184 218 170 224H138C124 218 112 200 112 164z';
const TULIPS = drawSeries({ start: 132, step: 22, count: 3 }, (x) => `M${x - 7} 182l4 4l3-6l3 6l4-4q1 15-7 15t-7-15z`);
const POT = 'M238 150H292L285 168C288 186 300 198 298 212Q296 222 266 222T234 212C232 198 244 186 247 168L230 152z';

export function CoffeeTerraceScene({ palette, landmark }: SceneProps): ReactElement {
  return (
    <>
      <G transform="translate(400 0) scale(-1 1)">
        <Waterfront palette={palette} landmark={landmark} />
      </G>
      <Path d={RAILING} fill="none" stroke={palette.near} strokeWidth={2.5} />
      <Awning palette={palette} color={palette.wall} />
      <Tabletop palette={palette} />
      <Path d={drawEllipse(148, 233, 66, 12) + drawEllipse(260, 221, 40, 8)} fill={palette.ink} opacity={0.22} />
      <Path d="M286 166L340 128" stroke={coffee} strokeWidth={7} strokeLinecap="round" />
      <Path d={POT} fill={copper} />
      <Path d="M247 168h10C254 190 242 204 252 221Q235 219 234 212C232 198 244 186 247 168z" fill={copperShade} />
      <Path
        d="M247 169H285M281 184q9 14 8 25"
        fill="none"
        stroke={MATERIAL_COLORS.lamplight}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d={drawEllipse(154, 226, 62, 12)} fill={porcelain} stroke={cobalt} strokeWidth={2.5} />
      <Path
        d="M115 176C88 170 90 206 126 206M134 225h40"
        fill="none"
        stroke={porcelainShade}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path d={CUP} fill={porcelain} />
      <Path d={TULIPS} fill={tomato} />
      <Path d="M121 201Q154 211 187 201l-4 8Q154 218 125 209z" fill={cobalt} />
      <Path
        d={drawEllipse(154, 164, 41, 9) + drawEllipse(264, 150, 28, 5)}
        fill={coffee}
        stroke={gold}
        strokeWidth={3}
      />
      <Path d={drawEllipse(158, 165, 25, 4)} fill={crust} />
      <Steam transform="translate(264 138)" />
    </>
  );
}
