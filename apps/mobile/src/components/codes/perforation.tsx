import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const NOTCH_SIZE = 24;
const HOLE_COUNT = 18;

/** The tear line between two parts of a ticket. It takes no height, and the ticket clips its notches. */
export function Perforation(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.perforation}>
      <View style={[styles.hole, styles.notch]} />
      {Array.from({ length: HOLE_COUNT }, (_, index) => (
        <View key={index} style={styles.hole} />
      ))}
      <View style={[styles.hole, styles.notch]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  perforation: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    margin: -NOTCH_SIZE / 2,
  },
  hole: { width: 6, height: 6, borderRadius: radius.full, backgroundColor: colors.background },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE },
}));
