import { useTheme } from '@rneui/themed';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui';
import { SAMPLING_DURATION_MS } from '@/lib/location-sampler';

export const RING_SIZE = 52;
const STROKE_WIDTH = 5;
const CIRCLE = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: (RING_SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const FRAME_INTERVAL_MS = 50;

function useElapsedMs(): number {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const startTimeMs = Date.now();
    const timer = setInterval(() => setElapsedMs(Date.now() - startTimeMs), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return elapsedMs;
}

/** Fills over the sampling duration, from its mount, around the seconds that remain. */
export function SamplingRing(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const remainingMs = Math.max(SAMPLING_DURATION_MS - useElapsedMs(), 0);
  const remainingFraction = remainingMs / SAMPLING_DURATION_MS;

  return (
    <View accessible role="progressbar" aria-label={t('verification.sampling.title')} style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE} stroke={colors.surfaceStrong} />
          <Circle
            {...CIRCLE}
            stroke={colors.primaryDark}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            strokeDashoffset={CIRCUMFERENCE * remainingFraction}
          />
        </Svg>
      </View>
      <Text variant="heading" allowFontScaling={false}>
        {Math.ceil(remainingMs / 1000)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at 3 o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
