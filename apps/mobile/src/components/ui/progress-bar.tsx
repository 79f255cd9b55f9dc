import { LinearProgress, makeStyles, useTheme } from '@rneui/themed';
import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar(props: ProgressBarProps): ReactNode {
  const { fraction, accessibilityLabel, color = 'primaryDark', trackColor = 'surfaceStrong' } = props;
  const styles = useStyles();
  const { colors } = useTheme().theme;
  return (
    <LinearProgress
      aria-label={accessibilityLabel}
      accessibilityValue={{ min: 0, max: 100, now: Math.round(fraction * 100) }}
      value={fraction}
      animation={false}
      color={colors[color]}
      trackColor={colors[trackColor]}
      style={styles.track}
    />
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  track: { height: spacing.sm, borderRadius: radius.full },
}));
