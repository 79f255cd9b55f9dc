import { useTheme, type Theme } from '@rneui/themed';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: keyof Theme['radius'];
}

/** One block in the shape of content that is loading. */
export function Skeleton({ width = '100%', height, radius = 'small' }: SkeletonProps): ReactNode {
  const { theme } = useTheme();
  return (
    <View style={{ width, height, borderRadius: theme.radius[radius], backgroundColor: theme.colors.surfaceStrong }} />
  );
}

/** One card-shaped block for each of `heights`. */
export function CardSkeletons({ heights }: { heights: number[] }): ReactNode {
  return heights.map((height, index) => <Skeleton key={index} height={height} radius="card" />);
}

/** Pulses its blocks together, and reads as one "Loading" element. */
export function SkeletonGroup({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { spacing } = useTheme().theme;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View accessible aria-busy aria-label={t('common.loading')} style={[{ gap: spacing.md }, pulseStyle]}>
      {children}
    </Animated.View>
  );
}
