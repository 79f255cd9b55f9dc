import { getIstanbulDate, getOpeningStatus, getWeekday, MINUTES_PER_DAY, type OpeningPeriod } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Text } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { useFormatters } from '@/i18n/use-formatters';
import { TONE_COLORS, type Tone } from '@/theme/colors';

function useOpeningStatus(hours: OpeningPeriod[]): { label: string; tone: Tone } {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const now = useNow();
  const status = getOpeningStatus(hours, now);

  if (status.state === 'unknown') {
    return { label: t('place.hours.unknown'), tone: 'neutral' };
  }
  if (status.state === 'alwaysOpen') {
    return { label: t('place.hours.allDay'), tone: 'success' };
  }
  const { day, time, minutesUntil } = status.nextChange;
  const isWithinDay = minutesUntil < MINUTES_PER_DAY;
  const weekdayTime = `${formatWeekday(day, 'abbreviated')} ${time}`;
  if (status.state === 'open') {
    return { label: t('place.hours.open', { time: isWithinDay ? time : weekdayTime }), tone: 'success' };
  }
  const opensToday = isWithinDay && day === getWeekday(getIstanbulDate(now));
  return { label: t('place.hours.closed', { time: opensToday ? time : weekdayTime }), tone: 'error' };
}

export function OpeningStatusText({ hours }: { hours: OpeningPeriod[] }): ReactNode {
  const { label, tone } = useOpeningStatus(hours);
  return (
    <Text variant="detail" color={TONE_COLORS[tone].foreground}>
      {label}
    </Text>
  );
}

export function OpeningStatusBadge({ hours }: { hours: OpeningPeriod[] }): ReactNode {
  return <Badge icon="time-outline" {...useOpeningStatus(hours)} />;
}
