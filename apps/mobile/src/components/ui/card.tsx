import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Touchable } from './touchable';

/** With `onPress` the whole card is one button, so it must not contain another. */
export function Card({ onPress, style, ...viewProps }: ViewProps & { onPress?: () => void }): ReactNode {
  const styles = useStyles();
  if (onPress) {
    return <Touchable style={[styles.card, style]} onPress={onPress} {...viewProps} />;
  }
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.surface },
}));
