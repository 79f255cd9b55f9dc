import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIAL_COLORS, type ScenePalette } from '@/theme/artwork-palettes';

import { drawSeries } from '../path-data';

function drawStripe(left: number): string {
  return `M${left * 0.9 + 20} 0h29L${left + 32} 38a16 14 0 0 1-32 0z`;
}

const LIGHT_STRIPES = drawSeries({ start: -40, step: 64, count: 8 }, drawStripe);
const DARK_STRIPES = drawSeries({ start: -8, step: 64, count: 7 }, drawStripe);

interface AwningProps {
  palette: ScenePalette;
  color: string;
  transform?: string;
}

export function Awning({ palette, color, transform }: AwningProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d={LIGHT_STRIPES} fill={MATERIAL_COLORS.porcelain} />
      <Path d={DARK_STRIPES} fill={color} />
      <Path d="M-16 0H416L440 36H-40z" fill={palette.ink} opacity={0.14} />
    </G>
  );
}
