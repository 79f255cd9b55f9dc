import { useTheme } from '@rneui/themed';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

/** Text on it takes the `onPrimary` colour. */
export function GoldGradient(viewProps: ViewProps): ReactNode {
  const { colors } = useTheme().theme;
  return (
    <LinearGradient
      colors={[colors.primaryLight, colors.primary, colors.primaryDark]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...viewProps}
    />
  );
}
