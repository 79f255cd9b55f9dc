import { Divider, makeStyles, useTheme } from '@rneui/themed';
import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A value or a control. It replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

/** A row of settings or details, inside a ListGroup. */
export function ListRow({ title, subtitle, icon, trailing, isDestructive, onPress }: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'error' : 'accent'} />}
      <Column gap="xxs" flex={1}>
        <Text color={isDestructive ? 'error' : 'text'}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider width={1} color={colors.divider} style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  group: { borderRadius: radius.card, backgroundColor: colors.surface },
  divider: { marginHorizontal: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE + spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
}));
