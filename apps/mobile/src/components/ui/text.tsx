import { Text as ElementsText, useTheme } from '@rneui/themed';
import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MAX_SCALED_FONT_SIZE } from '@/theme/text-scale';
import type { TextVariant } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** Wraps instead of overflowing when it sits in a row. */
export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps): ReactNode {
  const { colors, typography } = useTheme().theme;
  return (
    <ElementsText
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / typography[variant].fontSize}
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
