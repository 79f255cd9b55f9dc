import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={styles.container}>
      <View style={styles.arch}>
        <Icon name={icon} size={36} color="accent" />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const ARCH_WIDTH = 80;

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  container: { flexGrow: 1, paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  arch: {
    width: ARCH_WIDTH,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    paddingTop: spacing.sm,
    borderRadius: radius.card,
    borderTopLeftRadius: ARCH_WIDTH / 2,
    borderTopRightRadius: ARCH_WIDTH / 2,
    backgroundColor: colors.accentSurface,
  },
  action: { minWidth: 180, marginTop: spacing.md },
}));
