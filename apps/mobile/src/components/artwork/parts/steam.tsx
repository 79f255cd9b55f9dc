import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

const STEAM = 'M-6 0c-9-11 8-16 0-29M7-3c-8-11 9-19 1-34';

export function Steam({ transform }: { transform: string }): ReactElement {
  return (
    <Path
      d={STEAM}
      transform={transform}
      fill="none"
      stroke={MATERIAL_COLORS.porcelain}
      strokeWidth={3}
      strokeLinecap="round"
      opacity={0.7}
    />
  );
}
