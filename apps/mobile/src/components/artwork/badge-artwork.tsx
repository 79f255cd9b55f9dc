import type { BadgeKey } from '@semt/domain';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { EARNED_BADGE_PALETTE, ENAMEL_COLORS, UNEARNED_BADGE_PALETTE } from '@/theme/artwork-palettes';

import { BADGE_EMBLEMS } from './badge-emblems';
import { GradientPath } from './parts/gradient-path';
import { drawSeries } from './path-data';

interface BadgeArtworkProps {
  badgeKey: BadgeKey;
  isEarned: boolean;
  size: number;
}

const RIM_RADIUS = 42;

function drawRim(scallopCount: number): string {
  const step = (2 * Math.PI) / scallopCount;
  const scallopRadius = RIM_RADIUS * step * 0.62;
  const scallops = drawSeries(
    { start: step, step, count: scallopCount },
    (angle) =>
      `A${scallopRadius} ${scallopRadius} 0 0 1 ${RIM_RADIUS * Math.sin(angle)} ${-RIM_RADIUS * Math.cos(angle)}`,
  );
  return `M0 ${-RIM_RADIUS}${scallops}z`;
}

/** Decorative: the text beside it names the badge and says whether it is earned. */
export const BadgeArtwork = memo(function BadgeArtwork({ badgeKey, isEarned, size }: BadgeArtworkProps): ReactElement {
  const emblem = BADGE_EMBLEMS[badgeKey];
  const palette = isEarned ? EARNED_BADGE_PALETTE : UNEARNED_BADGE_PALETTE;
  const enamelColor = isEarned ? emblem.enamelColor : ENAMEL_COLORS.grey;
  return (
    <Svg width={size} height={size} viewBox="-48 -48 96 96" opacity={isEarned ? 1 : 0.6} aria-hidden>
      <GradientPath d={drawRim(emblem.scallopCount)} colors={palette.rim} />
      <Circle r={37.5} fill={enamelColor} />
      <Circle r={34.5} fill="none" stroke={palette.detail} strokeWidth={0.8} opacity={0.6} />
      <Path d={emblem.detail} fill={palette.detail} />
      <Path d={emblem.shape} fill={palette.emblem} />
      <Path d={emblem.cutout} fill={enamelColor} />
    </Svg>
  );
});
