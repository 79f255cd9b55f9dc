import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

interface WordmarkProps {
  height?: number;
  /** The colour of the letters. The default suits a dark surface. */
  color?: string;
}

const VIEW_BOX = { width: 286, height: 88 };
const TULIP_PIN =
  'M50 97C38 80 20 67 20 47C20 35 22 27 17 16C33 18 44 26 50 37C56 26 67 18 83 16C78 27 80 35 80 47C80 67 62 80 50 97zM50 3Q60 10 63 18Q55 23 50 30Q45 23 37 18Q40 10 50 3zM40 55a10 10 0 0 0 20 0a10 10 0 0 0-20 0z';
const LETTERS =
  'M32 31C27 22 6 23 6 35C6 49 33 41 33 56C33 69 10 69 4 59M49 45H87C87 18 48 18 48 46C48 67 73 71 84 60M104 66V44Q104 31 118 24Q132 31 132 44V66V44Q132 31 146 24Q160 31 160 44V66M183 10V53Q183 68 199 65M174 26H198';

export function Wordmark({ height = 56, color = MATERIAL_COLORS.porcelain }: WordmarkProps): ReactElement {
  return (
    <Svg
      width={(height * VIEW_BOX.width) / VIEW_BOX.height}
      height={height}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      accessible
      role="img"
      aria-label="Semt"
    >
      <Path d={TULIP_PIN} transform="translate(-13 0) scale(0.88)" fill={MATERIAL_COLORS.gold} />
      <Path
        d={LETTERS}
        transform="translate(81 2)"
        fill="none"
        stroke={color}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
