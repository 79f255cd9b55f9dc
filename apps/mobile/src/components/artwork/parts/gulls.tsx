import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { GULL } from './silhouettes';

export function Gulls({ color, transform }: { color: string; transform: string }): ReactElement {
  return (
    <G transform={transform} fill={color}>
      <Path d={GULL} />
      <Path d={GULL} transform="translate(38 -20) rotate(14) scale(0.7)" />
      <Path d={GULL} transform="translate(-30 20) rotate(-10) scale(0.55)" />
    </G>
  );
}
