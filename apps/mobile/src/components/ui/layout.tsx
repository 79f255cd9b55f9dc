import { useTheme, type ThemeSpacing } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface ColumnProps extends ViewProps {
  gap?: keyof ThemeSpacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap = 'sm', align, justify, flex, style, ...viewProps }: ColumnProps): ReactNode {
  const { spacing } = useTheme().theme;
  return (
    <View style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify, flex }, style]} {...viewProps} />
  );
}

export function Row({ wrap = false, style, ...columnProps }: ColumnProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...columnProps}
    />
  );
}
