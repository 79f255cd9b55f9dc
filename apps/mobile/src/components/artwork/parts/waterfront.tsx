import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MATERIAL_COLORS, type ScenePalette } from '@/theme/artwork-palettes';

import { drawRectangle } from '../path-data';
import type { Landmark, SceneProps } from '../scene-props';
import { GradientPath } from './gradient-path';
import { BRIDGE, GALATA_TOWER, MAIDENS_TOWER, MOSQUE, ROOFTOP_WINDOWS, ROOFTOPS } from './silhouettes';

const HILLS = 'M0 177V150Q50 132 110 148T230 150T400 140V177z';
const WATER = drawRectangle(0, 176, 400, 104);
const REFLECTION = 'M232 182h52M242 189h36M236 197h22m8 0h14M248 206h24M244 217h12m8 0h8';
const RIPPLES =
  'M24 190h34M96 186h26M140 198h38M330 192h40M50 214h44M310 222h36M14 246h40M130 256h52M270 262h46M350 248h34';

const LANDMARK_PATHS: Record<Landmark, { d: string; transform: string }> = {
  oldCity: { d: MOSQUE, transform: 'translate(236 168) scale(0.6)' },
  galataTower: { d: GALATA_TOWER, transform: 'translate(226 172) scale(0.85)' },
  bridge: { d: BRIDGE, transform: 'translate(200 177)' },
  maidensTower: { d: MAIDENS_TOWER, transform: 'translate(226 186) scale(1.05)' },
};

export function Sea({ palette }: { palette: ScenePalette }): ReactElement {
  return (
    <>
      <Path d={HILLS} fill={palette.far} />
      <GradientPath d={WATER} colors={palette.water} />
      <Path d={REFLECTION} stroke={palette.sun} strokeWidth={2.4} strokeLinecap="round" opacity={0.7} />
      <Path d={RIPPLES} stroke={palette.sun} strokeWidth={1.6} strokeLinecap="round" opacity={0.25} />
    </>
  );
}

export function Waterfront({ palette, landmark }: SceneProps): ReactElement {
  const hasRooftops = landmark === 'oldCity' || landmark === 'galataTower';
  return (
    <>
      <Sea palette={palette} />
      <Path {...LANDMARK_PATHS[landmark]} fill={palette.middle} />
      {hasRooftops && (
        <>
          <Path d={ROOFTOPS} transform="translate(200 177)" fill={palette.middle} />
          <Path d={ROOFTOP_WINDOWS} transform="translate(200 177)" fill={MATERIAL_COLORS.lamplight} opacity={0.8} />
        </>
      )}
    </>
  );
}
