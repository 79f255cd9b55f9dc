import { makeStyles } from '@rneui/themed';
import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const SPARK_COUNT = 18;
const DURATION_MS = 1400;
const RADIUS = { x: 190, y: 80 };

function Spark({ index, progress }: { index: number; progress: SharedValue<number> }): ReactNode {
  const angle = (2 * Math.PI * index) / SPARK_COUNT;
  const radiusFactor = index % 2 === 0 ? 1 : 0.8;
  const motionStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 6,
    transform: [
      { translateX: Math.cos(angle) * RADIUS.x * radiusFactor * progress.get() },
      { translateY: Math.sin(angle) * RADIUS.y * radiusFactor * progress.get() },
      { rotate: `${angle + 4 * progress.get()}rad` },
    ],
  }));
  return <Animated.View style={[useStyles().spark, motionStyle]} />;
}

/** Sparks that fly once from the centre of the parent, unless motion is reduced. */
export function SparkBurst(): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) })), [progress]);

  if (useReducedMotion()) {
    return null;
  }
  return Array.from({ length: SPARK_COUNT }, (_, index) => <Spark key={index} index={index} progress={progress} />);
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  spark: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: spacing.xxs,
    backgroundColor: colors.primary,
  },
}));
