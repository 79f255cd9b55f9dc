import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { Gulls } from '../parts/gulls';
import { Sea } from '../parts/waterfront';
import { drawEllipse } from '../path-data';
import type { SceneProps } from '../scene-props';

const { porcelain } = MATERIAL_COLORS;

const SHORE = 'M-10 196C70 190 130 204 200 212S320 246 410 236V290H-10z';
const CANOPY = 'M-76 0C-66-56 66-56 76 0q-15-9-30 0q-15-9-30 0q-16-9-32 0q-15-9-30 0q-15-9-30 0z';
const CANOPY_STRIPES = 'M0-42Q-38-34-46 0q15-9 30 0Q-14-26 0-42zM0-42Q38-34 46 0q-15-9-30 0Q14-26 0-42z';

export function BeachScene({ palette }: SceneProps): ReactElement {
  return (
    <>
      <Sea palette={palette} />
      <Path d="M300 177q26-26 52-20q24-18 48-12v32zM0 177V160q40-10 84 17z" fill={palette.middle} />
      <Path d="M286 186V128q24 26 28 58zM282 186V140l-22 46z" fill={porcelain} />
      <Path d="M256 190h62l-10 9h-44z" fill={palette.accent} />
      <Path d={SHORE} transform="translate(8 -9)" fill={porcelain} opacity={0.35} />
      <Path d={SHORE} fill={palette.stone} stroke={porcelain} strokeWidth={5} />
      <Path d={'M0 256Q110 250 230 280H0z' + drawEllipse(150, 240, 72, 9)} fill={palette.stoneShade} />
      <G transform="translate(146 128) rotate(10)">
        <Path d="M0-47V112" stroke={palette.ink} strokeWidth={3.5} strokeLinecap="round" />
        <Path d={CANOPY} fill={palette.accent} />
        <Path d={CANOPY_STRIPES} fill={porcelain} />
      </G>
      <Path
        d="M146 186L202 242M152 242L168 208M160 242L212 220"
        stroke={palette.ink}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path d="M144 186h18Q176 222 216 217l-10 8Q164 236 144 186z" fill={palette.wall} />
      <Path d="M268 246l3 7l8-1l-6 6l4 7l-8-3l-5 6v-8l-8-3l8-3z" fill={palette.accent} />
      <Gulls color={porcelain} transform="translate(206 66) scale(0.7)" />
    </>
  );
}
