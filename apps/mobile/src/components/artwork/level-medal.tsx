import type { Level } from '@semt/domain';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { LEVEL_METAL_COLORS } from '@/theme/artwork-palettes';

import { GradientPath } from './parts/gradient-path';

const EIGHT_POINTED_STAR = 'M0-24L7-17H17V-7L24 0L17 7V17H7L0 24L-7 17H-17V7L-24 0L-17-7V-17H-7z';

interface LevelMedalProps {
  level: Level;
  size: number;
  /** A level that is not reached is drawn as an outline. */
  isReached?: boolean;
}

/** Decorative: the text beside it names the level. */
export const LevelMedal = memo(function LevelMedal({ level, size, isReached = true }: LevelMedalProps): ReactElement {
  const { light, dark } = LEVEL_METAL_COLORS[level];
  return (
    <Svg width={size} height={size} viewBox="-26 -26 52 52" aria-hidden>
      {isReached ? (
        <>
          <GradientPath d={EIGHT_POINTED_STAR} colors={[light, dark]} />
          <Circle r={12.5} fill={dark} stroke={light} strokeWidth={1.5} />
          <Path d={EIGHT_POINTED_STAR} transform="scale(0.32)" fill={light} />
        </>
      ) : (
        <>
          <Path d={EIGHT_POINTED_STAR} fill="none" stroke={dark} strokeWidth={2.5} strokeLinejoin="round" />
          <Circle r={4} fill={dark} />
        </>
      )}
    </Svg>
  );
});
