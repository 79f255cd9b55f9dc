import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { PottedPlant } from '../parts/potted-plant';
import { StringLights } from '../parts/string-lights';
import { Waterfront } from '../parts/waterfront';
import { drawEllipse, drawRectangle, drawRoundArch, drawSeries } from '../path-data';
import type { SceneProps } from '../scene-props';

const { gold, pastry, pistachio, porcelain, teaLight, tomato } = MATERIAL_COLORS;

const GLASSES = 'M96 126H184L142 178V222l20 6H118l20-6V178zM246 160h56l-4 68H250z';

export function RooftopBarScene({ palette, landmark }: SceneProps): ReactElement {
  // The old city's silhouette is a mosque, which does not belong behind alcoholic drinks.
  const barLandmark = landmark === 'oldCity' ? 'bridge' : landmark;
  return (
    <>
      <Waterfront palette={palette} landmark={barLandmark} />
      <StringLights palette={palette} />
      <Path d={drawRectangle(0, 214, 400, 66)} fill={palette.ink} />
      <Path d={drawRectangle(0, 212, 400, 34)} fill={palette.wallShade} />
      <Path d="M0 212H400M0 246H400" stroke={gold} strokeWidth={2} />
      <Path
        d={drawSeries({ start: 8, step: 16, count: 25 }, (x) => drawRoundArch(x, 280, 8, 26))}
        fill={palette.near}
      />
      <Path d={drawEllipse(136, 230, 32, 5) + drawEllipse(270, 230, 36, 5)} fill={palette.ink} opacity={0.5} />
      <Path d={drawEllipse(300, 160, 16)} fill={pastry} stroke={teaLight} strokeWidth={3.5} />
      <Path d={GLASSES} fill={porcelain} fillOpacity={0.45} stroke={porcelain} strokeWidth={2} strokeLinejoin="round" />
      <Path d="M108 136H172L140 174z" fill={tomato} />
      <Path d="M250 174h48l-3 46H253z" fill={teaLight} />
      <Path d="M256 180l17-4l4 17l-17 4zM274 198l16 2l-2 16l-16-2zM118 140h8l15 24z" fill={porcelain} opacity={0.45} />
      <Path
        d="M136 160L170 108M268 212L258 138l-14-6"
        fill="none"
        stroke={pastry}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d={drawEllipse(160, 123, 7.5)} fill={pistachio} />
      <Path d={drawEllipse(204, 212, 22)} fill={pastry} opacity={0.25} />
      <Path d="M192 214h24q0 16-12 16t-12-16zM204 197q8 12 0 15q-8-3 0-15z" fill={MATERIAL_COLORS.lamplight} />
      <PottedPlant palette={palette} transform="translate(36 232) scale(1.15)" />
    </>
  );
}
