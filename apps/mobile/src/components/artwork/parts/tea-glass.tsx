import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { drawEllipse } from '../path-data';
import { TEA_GLASS } from './silhouettes';
import type { PartProps } from '../scene-props';

const { gold, porcelain, porcelainShade, tea, teaLight, tomato } = MATERIAL_COLORS;

const TEA =
  'M-20-77C-18-66-12.5-60-12.5-48C-12.5-36-20.5-30-20.5-17Q-20-6-9-6H9Q20-6 20.5-17C20.5-30 12.5-36 12.5-48C12.5-60 18-66 20-77z';
const TEA_HIGHLIGHT = drawEllipse(0, -77, 20, 3) + 'M4-70h9C6-54 6-46 10-36Q20-14 6-11Q10-22 4-36Q0-50 4-70z';

export function TeaGlass({ palette, transform }: PartProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d={drawEllipse(-5, 6, 50, 10)} fill={palette.ink} opacity={0.25} />
      <Path d={drawEllipse(0, 0, 47, 11)} fill={porcelain} />
      <Path d={drawEllipse(0, 0, 39, 7.5)} fill="none" stroke={tomato} strokeWidth={4} strokeDasharray="11 9.5" />
      <Path d={drawEllipse(0, 0, 22, 4)} fill={porcelainShade} />
      <Path d={TEA_GLASS} fill={porcelain} opacity={0.7} />
      <Path d={TEA} fill={tea} />
      <Path d={TEA_HIGHLIGHT} fill={teaLight} />
      <Path
        d="M-16-70q2 7 5 12M-14-28q-4 8-1 14"
        fill="none"
        stroke={porcelain}
        strokeWidth={2.4}
        strokeLinecap="round"
        opacity={0.7}
      />
      <Path d={drawEllipse(0, -92, 24, 3.5)} fill={porcelain} stroke={gold} strokeWidth={2} />
    </G>
  );
}
