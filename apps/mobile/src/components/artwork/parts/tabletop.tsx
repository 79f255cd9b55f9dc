import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { ScenePalette } from '@/theme/artwork-palettes';

import { drawEllipse } from '../path-data';

export function Tabletop({ palette }: { palette: ScenePalette }): ReactElement {
  return (
    <>
      <Path d={drawEllipse(200, 254, 196, 56)} fill={palette.stoneShade} stroke={palette.stone} strokeWidth={4} />
      <Path
        d={drawEllipse(200, 254, 176, 46)}
        fill="none"
        stroke={palette.stone}
        strokeWidth={2.5}
        strokeDasharray="1 8"
        strokeLinecap="round"
      />
    </>
  );
}
