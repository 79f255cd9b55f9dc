import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import type { PartProps } from '../scene-props';

const BACK_LEAVES = 'M0-26Q-34-36-34-68Q-6-60 0-26zM0-26Q-16-62 2-92Q18-60 0-26zM0-26Q8-58 36-64Q32-34 0-26z';
const FRONT_LEAVES = 'M0-24Q-24-50-17-78Q2-56 0-24zM0-24Q2-58 22-80Q26-48 0-24z';

export function PottedPlant({ palette, transform }: PartProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d={BACK_LEAVES} fill={palette.foliage} />
      <Path d={FRONT_LEAVES} fill={palette.foliageLight} />
      <Path d="M-18-30h36v8h-3L11 0h-22l-4-22h-3z" fill={MATERIAL_COLORS.copper} />
      <Path d="M-15-22h30l-1 4h-20L-4 0h-7z" fill={MATERIAL_COLORS.copperShade} />
    </G>
  );
}
