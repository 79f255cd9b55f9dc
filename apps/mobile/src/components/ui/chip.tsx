import { Chip as ElementsChip, makeStyles } from '@rneui/themed';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/theme';

import type { ButtonAction } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { usePressStyle } from './touchable';

interface ChipProps extends ButtonAction {
  icon?: IconName;
  /** A selected chip shows a check mark in place of its icon. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({ label, onPress, icon, isSelected, accessibilityLabel = label }: ChipProps): ReactNode {
  const styles = useStyles();
  const visibleIcon = isSelected ? 'checkmark' : icon;

  return (
    <ElementsChip
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      android_ripple={null}
      style={usePressStyle(styles.touchArea)}
      containerStyle={styles.container}
      buttonStyle={[styles.chip, isSelected && styles.selectedChip]}
      onPress={() => onPress()}
    >
      {visibleIcon && <Icon name={visibleIcon} size={16} color={isSelected ? 'onPrimary' : 'accent'} />}
      <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
    </ElementsChip>
  );
}

/** Wraps chips over several lines. */
export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

/** Scrolls chips on one line inside padded content. It runs to the screen's edges. */
export function ChipStrip({ children, ref }: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  strip: { flexGrow: 0, marginHorizontal: -spacing.md },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
  container: { maxWidth: '100%', borderRadius: 0 },
  touchArea: { paddingVertical: spacing.xs },
  chip: {
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    // A full radius would cut into a label of several lines.
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.primary },
}));
