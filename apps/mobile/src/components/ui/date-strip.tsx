import { makeStyles } from '@rneui/themed';
import { addDaysToDate, getWeekday } from '@semt/domain';
import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useFormatters } from '@/i18n/use-formatters';

import { ChipStrip } from './chip';
import { Text } from './text';
import { Touchable } from './touchable';

interface DateTileProps {
  date: string;
  isToday: boolean;
  isSelected: boolean;
  isClosed: boolean;
  stripRef: RefObject<ScrollView | null>;
  onPress: () => void;
}

function DateTile({ date, isToday, isSelected, isClosed, stripRef, onPress }: DateTileProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [centerX, setCenterX] = useState(0);
  const label = formatDate(date, 'weekday');
  const captionColor = isSelected ? 'onPrimary' : 'textMuted';

  useEffect(() => {
    if (isSelected) {
      stripRef.current?.scrollTo({ x: Math.max(centerX - windowWidth / 2, 0), animated: !isMotionReduced });
    }
  }, [centerX, isMotionReduced, isSelected, stripRef, windowWidth]);

  return (
    <Touchable
      aria-label={isClosed ? `${label}, ${t('common.dates.closed')}` : label}
      aria-selected={isSelected}
      style={[styles.tile, isClosed && styles.closedTile, isSelected && styles.selectedTile]}
      onLayout={({ nativeEvent: { layout } }) => setCenterX(layout.x + layout.width / 2)}
      onPress={onPress}
    >
      <Text variant="caption" color={captionColor}>
        {isToday ? t('common.dates.today') : formatWeekday(getWeekday(date), 'abbreviated')}
      </Text>
      <Text variant="title" color={isSelected || isClosed ? captionColor : 'text'}>
        {formatDate(date, 'day')}
      </Text>
      <Text variant="micro" color={captionColor}>
        {isClosed ? t('common.dates.closed') : formatDate(date, 'month')}
      </Text>
    </Touchable>
  );
}

interface DateStripProps {
  /** `YYYY-MM-DD`, like every date here. */
  today: string;
  maxDaysAhead: number;
  selectedDate: string;
  /** A closed date is marked, and can still be selected. */
  isClosed?: (date: string) => boolean;
  onSelect: (date: string) => void;
}

export function DateStrip({ today, maxDaysAhead, selectedDate, isClosed, onSelect }: DateStripProps): ReactNode {
  const stripRef = useRef<ScrollView>(null);
  const dates = Array.from({ length: maxDaysAhead + 1 }, (_, index) => addDaysToDate(today, index));
  return (
    <ChipStrip ref={stripRef}>
      {dates.map((date) => (
        <DateTile
          key={date}
          date={date}
          isToday={date === today}
          isSelected={date === selectedDate}
          isClosed={isClosed?.(date) ?? false}
          stripRef={stripRef}
          onPress={() => onSelect(date)}
        />
      ))}
    </ChipStrip>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  tile: {
    minWidth: 60,
    alignItems: 'center',
    padding: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  closedTile: { backgroundColor: colors.background },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.primary },
}));
