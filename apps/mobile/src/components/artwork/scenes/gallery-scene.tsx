import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { Waterfront } from '../parts/waterfront';
import { drawDome, drawEllipse, drawRectangle, drawRoundArch, drawTriangle } from '../path-data';
import type { SceneProps } from '../scene-props';

const { cobalt, gold, lamplight, pastry, porcelain } = MATERIAL_COLORS;

// The wall has an opening here, so the sky and the waterfront behind it are the painting.
const PAINTING = drawRectangle(132, 62, 168, 132);
const SIDE_CANVASES = drawRectangle(34, 86, 68, 92) + drawRectangle(330, 98, 52, 68);
const LIGHT_CONES = 'M64 22h8L122 200H14zM172 22h8L240 214H112zM252 22h8L320 214H192zM352 22h8L400 200H312z';
const LIGHT_TRACK =
  drawRectangle(0, 10, 400, 3) + [68, 176, 256, 356].map((x) => drawRoundArch(x, 26, 12, 16)).join('');
const VISITOR =
  drawEllipse(150, 148, 10, 11) + drawEllipse(145, 136, 5.5) + 'M141 218h7l-1 36h-8l3-4zM152 218h7l-1 32l5 4h-10z';

export function GalleryScene({ palette, landmark }: SceneProps): ReactElement {
  return (
    <>
      <Waterfront palette={palette} landmark={landmark} />
      <Path d={drawRectangle(0, 0, 400, 280) + PAINTING} fill={palette.wallShade} fillRule="evenodd" />
      <Path d={LIGHT_CONES} fill={lamplight} opacity={0.14} />
      <Path d={drawRectangle(0, 224, 400, 56)} fill={palette.stoneShade} />
      <Path
        d="M0 224H400M60 224L10 280M130 224L104 280M200 224V280M270 224L296 280M340 224L390 280"
        stroke={palette.stone}
        strokeWidth={1.5}
        opacity={0.6}
      />
      <Path d={PAINTING} fill="none" stroke={gold} strokeWidth={10} />
      <Path d={drawRectangle(137, 67, 158, 122)} fill="none" stroke={porcelain} strokeWidth={3} />
      <Path d={SIDE_CANVASES} fill={porcelain} stroke={palette.ink} strokeWidth={3} />
      <Path d={drawRoundArch(60, 168, 32, 52) + drawTriangle(356, 158, 38, 30)} fill={cobalt} />
      <Path d={drawEllipse(78, 114, 15) + drawEllipse(362, 118, 9)} fill={pastry} />
      <Path d={LIGHT_TRACK + VISITOR + 'M226 240h5v20h-5zM301 240h5v20h-5z'} fill={palette.ink} />
      <Path
        d={
          'M138 164q12-7 24 0q7 26 8 58H130q1-32 8-58zM222 230h88a6 6 0 0 1 0 12H222a6 6 0 0 1 0-12z' +
          drawDome(78, 168, 16)
        }
        fill={palette.accent}
      />
    </>
  );
}
