import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { Waterfront } from '../parts/waterfront';
import { drawEllipse, drawPair, drawRectangle, drawRoundArch } from '../path-data';
import type { SceneProps } from '../scene-props';

const { coffee, copper, copperShade, lamplight, cobalt, porcelain } = MATERIAL_COLORS;

const SIDE_WINDOWS = drawPair(200, 136, (x) => drawRoundArch(x, 196, 76, 146));
const NICHE = drawRoundArch(200, 226, 140, 204);
const AMPHORA = 'M180 72h40l-7 9v17C250 108 246 150 210 186l8 12H182l8-12C154 150 150 108 187 98V81z';
const MEANDER = 'M168 138' + 'v-13h10v8h-5v5h11'.repeat(4);
const PEDESTALS =
  'M162 198h76v8h-6v40h6v8H162v-8h6v-40h-6z' + drawPair(200, 104, (x) => drawRectangle(x - 20, 212, 40, 38));
const VASES = drawPair(200, 104, (x) => `M${x - 8} 162h16l-4 12c20 10 14 28 4 38h-16c-10-10-16-28 4-38z`);

export function AntiquitiesScene({ palette, landmark }: SceneProps): ReactElement {
  return (
    <>
      <Waterfront palette={palette} landmark={landmark} />
      <Path d={drawRectangle(0, 0, 400, 280) + SIDE_WINDOWS} fill={palette.wall} fillRule="evenodd" />
      <Path d={NICHE} fill={palette.ink} />
      <Path d={NICHE + SIDE_WINDOWS} fill="none" stroke={palette.stoneShade} strokeWidth={6} />
      <Path d={drawRectangle(0, 226, 400, 54)} fill={palette.near} />
      <Path d={'M192 26h16L264 226H136z' + drawEllipse(200, 254, 150, 13)} fill={lamplight} opacity={0.2} />
      <Path
        d="M187 86C160 78 160 100 170 112M213 86C240 78 240 100 230 112"
        fill="none"
        stroke={copperShade}
        strokeWidth={5}
      />
      <Path d={AMPHORA} fill={copper} />
      <Path d="M164 118h72q4 13-1 27H165q-5-14-1-27zM187 92h26v5H187zM177 170h46l-5 6H182z" fill={coffee} />
      <Path d={MEANDER} fill="none" stroke={lamplight} strokeWidth={2} />
      <Path d={PEDESTALS} fill={palette.stone} />
      <Path d="M168 206h64v4H182v36H168zM76 212h10v38H76zM284 212h10v38H284z" fill={palette.stoneShade} />
      <Path d={VASES} fill={porcelain} />
      <Path d={drawPair(200, 104, (x) => `M${x} 181l9 11l-9 12l-9-12zM${x - 6} 167h12l-1 4h-10z`)} fill={cobalt} />
    </>
  );
}
