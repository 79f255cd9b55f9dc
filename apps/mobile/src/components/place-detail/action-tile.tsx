import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';

import { Icon, Text, Touchable, type ButtonAction, type IconName } from '@/components/ui';

interface ActionTileProps extends ButtonAction {
  icon: IconName;
  isSelected?: boolean;
}

/** One action in the row under a place's name. Four fit on a line. */
export function ActionTile({ icon, label, isSelected, onPress }: ActionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile]}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={isSelected ? 'onPrimary' : 'accent'} />
      <Text variant="caption" color={isSelected ? 'onPrimary' : 'text'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.accentSurface,
  },
  selectedTile: { backgroundColor: colors.primary },
}));
