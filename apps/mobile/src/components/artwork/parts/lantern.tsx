import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { drawEllipse, drawSeries } from '../path-data';
import type { PartProps } from '../scene-props';

const CAPS = 'M-1-200h2V-26l9 11h-20l9-11zM-8 15H8L1 22L0 30L-1 22z';
const MOSAIC = drawSeries({ start: -11, step: 11, count: 3 }, (x) => `M${x} -7l4.5 7l-4.5 7l-4.5-7z`);

/** The origin is the centre of the globe. */
export function Lantern({ palette, transform, color }: PartProps & { color: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path d={drawEllipse(0, 0, 29)} fill={MATERIAL_COLORS.lamplight} opacity={0.22} />
      <Path d={drawEllipse(0, 0, 19, 17)} fill={color} />
      <Path d={MOSAIC} fill={palette.sun} />
      <Path d={CAPS} fill={palette.ink} />
    </G>
  );
}
