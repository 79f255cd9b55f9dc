import { Card, Text } from '@mantine/core';
import type { OpeningPeriod } from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DescriptionList } from '@/components/description-list';
import { formatWeekday, WEEKDAYS } from '@/i18n/formatters';

export function HoursSummary({ hours }: { hours: OpeningPeriod[] }): ReactElement {
  const { t } = useTranslation();
  if (hours.length === 0) {
    return (
      <Card>
        <Text c="dimmed">{t('venue.noHours')}</Text>
      </Card>
    );
  }

  function describeDay(day: number): string {
    const ranges = hours
      .filter((period) => period.day === day)
      .map(({ open, close }) => (open === '00:00' && close === open ? t('venue.allDay') : `${open}–${close}`));
    return ranges.sort().join('\n') || t('venue.closed');
  }

  return <DescriptionList entries={WEEKDAYS.map((day) => [formatWeekday(day), describeDay(day)])} />;
}
