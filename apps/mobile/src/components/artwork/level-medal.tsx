import type { Level } from '@semt/domain';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LEVEL_METAL_COLORS } from '@/theme/artwork-palettes';

import { GradientPath } from './parts/gradient-path';

const SHIELD = 'M0-24Q10-18 20-18V2Q20 17 0 25Q-20 17-20 2V-18Q-10-18 0-24z';
const STAR = 'M0-11L3.2-3.9L10.9-3L5.1 2.2L6.8 9.8L0 5.9L-6.8 9.8L-5.1 2.2L-10.9-3L-3.2-3.9z';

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
          <GradientPath d={SHIELD} colors={[light, light, dark]} />
          <Path d={SHIELD} transform="scale(0.82)" fill={dark} />
        </>
      ) : (
        <Path d={SHIELD} fill="none" stroke={dark} strokeWidth={2} strokeLinejoin="round" />
      )}
      <Path d={STAR} fill={isReached ? light : dark} opacity={isReached ? 1 : 0.6} />
    </Svg>
  );
});
