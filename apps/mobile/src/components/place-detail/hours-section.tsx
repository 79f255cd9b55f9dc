import { getIstanbulDate, getWeekday, type OpeningPeriod } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, Section, Text } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { useFormatters } from '@/i18n/use-formatters';

const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

function HoursRow({ label, value, isToday }: { label: string; value: string; isToday: boolean }): ReactNode {
  const textProps = isToday ? ({ variant: 'bodyStrong' } as const) : ({ color: 'textMuted' } as const);
  return (
    <Row accessible wrap gap="xxs" align="flex-start" justify="space-between">
      <Text {...textProps}>{label}</Text>
      <Text {...textProps}>{value}</Text>
    </Row>
  );
}

function WeekRows({ hours }: { hours: OpeningPeriod[] }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const today = getWeekday(getIstanbulDate(useNow()));

  function formatPeriods(day: number): string {
    const periods = hours
      .filter((period) => period.day === day)
      .map(({ open, close }) => (open === '00:00' && close === '00:00' ? t('place.hours.allDay') : `${open}–${close}`));
    return periods.sort().join('\n') || t('place.hours.closedAllDay');
  }

  if (new Set(DAYS_FROM_MONDAY.map(formatPeriods)).size === 1) {
    return <HoursRow label={t('place.hours.everyDay')} value={formatPeriods(today)} isToday />;
  }
  return DAYS_FROM_MONDAY.map((day) => {
    const weekday = formatWeekday(day);
    const label = day === today ? t('place.hours.today', { weekday }) : weekday;
    return <HoursRow key={day} label={label} value={formatPeriods(day)} isToday={day === today} />;
  });
}

export function HoursSection({ hours }: { hours: OpeningPeriod[] }): ReactNode {
  const { t } = useTranslation();

  if (hours.length === 0) {
    return <Section title={t('place.hours.title')} subtitle={t('place.hours.unknownHint')} />;
  }
  return (
    <Section title={t('place.hours.title')}>
      <Card>
        <WeekRows hours={hours} />
      </Card>
    </Section>
  );
}
