import { makeStyles } from '@rneui/themed';
import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

export const BAR_HEIGHT = 64;

/** Liquid Glass from iOS 26, a system blur before it, and a tinted surface on Android. */
export function TabBarSurface(): ReactNode {
  const styles = useStyles();
  if (Platform.OS !== 'ios') {
    return <View style={[styles.surface, styles.outlined, styles.tinted]} />;
  }
  if (isLiquidGlassAvailable()) {
    return <GlassView style={styles.surface} />;
  }
  return <BlurView tint="systemChromeMaterial" intensity={100} style={[styles.surface, styles.outlined]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  // GlassView passes its radius to UIKit without limiting it to the view's size.
  surface: { ...StyleSheet.absoluteFill, borderRadius: BAR_HEIGHT / 2 },
  outlined: { overflow: 'hidden', borderWidth: 1, borderColor: colors.divider },
  tinted: { backgroundColor: colors.floatingSurface },
}));
