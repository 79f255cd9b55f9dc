import { getIstanbulDate, getWeekday, type OpeningPeriod } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, Section, Text } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { useFormatters } from '@/i18n/use-formatters';

const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

function DayRow({ day, hours, isToday }: { day: number; hours: OpeningPeriod[]; isToday: boolean }): ReactNode {
  const { t } = useTranslation();
  const weekday = useFormatters().formatWeekday(day);
  const periods = hours
    .filter((period) => period.day === day)
    .map(({ open, close }) => (open === '00:00' && close === '00:00' ? t('place.hours.allDay') : `${open}–${close}`))
    .sort();
  const textProps = isToday ? ({ variant: 'bodyStrong' } as const) : ({ color: 'textMuted' } as const);

  return (
    <Row accessible wrap align="flex-start" justify="space-between">
      <Text {...textProps}>{isToday ? t('place.hours.today', { weekday }) : weekday}</Text>
      <Text {...textProps}>{periods.join('\n') || t('place.hours.closedAllDay')}</Text>
    </Row>
  );
}

export function HoursSection({ hours }: { hours: OpeningPeriod[] }): ReactNode {
  const { t } = useTranslation();
  const today = getWeekday(getIstanbulDate(useNow()));

  if (hours.length === 0) {
    return <Section title={t('place.hours.title')} subtitle={t('place.hours.unknownHint')} />;
  }
  return (
    <Section title={t('place.hours.title')}>
      <Card>
        {DAYS_FROM_MONDAY.map((day) => (
          <DayRow key={day} day={day} hours={hours} isToday={day === today} />
        ))}
      </Card>
    </Section>
  );
}
