import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { drawEllipse } from '../path-data';
import type { PartProps } from '../scene-props';

const { gold, porcelain, porcelainShade, tea, teaLight, tomato } = MATERIAL_COLORS;

const GLASS =
  'M-24-92H24C24-68 15-62 15-48C15-36 23-30 23-16Q23 0 10 0H-10Q-23 0-23-16C-23-30-15-36-15-48C-15-62-24-68-24-92z';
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
      <Path d={GLASS} fill={porcelain} opacity={0.7} />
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
