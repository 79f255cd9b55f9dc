import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from '@/components/ui';

export function RequestBubble({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.request]}>
      <Text selectable color="onPrimary">
        {text}
      </Text>
    </View>
  );
}

export function AssistantBubble(viewProps: Omit<ViewProps, 'style'>): ReactNode {
  const styles = useStyles();
  return <View style={[styles.bubble, styles.answer]} {...viewProps} />;
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  bubble: {
    maxWidth: '88%',
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.cover,
  },
  request: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs, backgroundColor: colors.primary },
  answer: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs, backgroundColor: colors.surface },
}));
