import { makeStyles } from '@rneui/themed';
import type { Slot } from '@semt/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

/** At the default text size. */
const MIN_COLUMN_WIDTH = 88;

interface SlotGridProps {
  slots: Slot[];
  selectedDateTime: string | undefined;
  onSelect: (dateTime: string) => void;
}

export function SlotGrid({ slots, selectedDateTime, onSelect }: SlotGridProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)), 2);
  // Rounded down, so that a full row cannot exceed 100% and wrap.
  const minWidth = `${Math.floor(1000 / columnCount) / 10}%` as const;

  return (
    <View style={styles.grid}>
      {slots.map(({ dateTime }) => (
        <View key={dateTime} style={[styles.cell, { minWidth }]}>
          <Touchable
            aria-selected={dateTime === selectedDateTime}
            style={[styles.slot, dateTime === selectedDateTime && styles.selectedSlot]}
            onPress={() => onSelect(dateTime)}
          >
            <Text variant="bodyStrong" color={dateTime === selectedDateTime ? 'onPrimary' : 'text'}>
              {formatTime(dateTime)}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  slot: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedSlot: { borderColor: colors.accent, backgroundColor: colors.primary },
}));
