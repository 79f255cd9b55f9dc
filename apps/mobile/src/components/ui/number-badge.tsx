import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

const DIAMETER = 28;

/** A gold disc with a count or an ordinal. */
export function NumberBadge({ number }: { number: number }): ReactNode {
  return (
    <View style={useStyles().disc}>
      <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  disc: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
