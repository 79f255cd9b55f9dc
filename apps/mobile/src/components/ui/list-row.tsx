import { Divider, makeStyles, useTheme } from '@rneui/themed';
import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/use-is-large-text';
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

/** A row of settings or details, inside a ListGroup. Large text takes the width of its icon and chevron. */
export function ListRow({ title, subtitle, icon, trailing, isDestructive, onPress }: ListRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.wrappingRow];
  const content = (
    <>
      {icon && !isLargeText && <Icon name={icon} size={22} color={isDestructive ? 'error' : 'accent'} />}
      <Column gap="xxs" style={isLargeText ? styles.wrappingTexts : styles.texts}>
        <Text color={isDestructive ? 'error' : 'text'}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && !isLargeText && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable style={rowStyle} onPress={onPress}>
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
  // A basis of 0: with the texts' own width, a phone would also shrink a trailing value and break "+20" in two.
  texts: { flex: 1 },
  wrappingTexts: { flexGrow: 1, flexShrink: 1 },
  wrappingRow: { flexWrap: 'wrap', rowGap: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE + spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
}));
