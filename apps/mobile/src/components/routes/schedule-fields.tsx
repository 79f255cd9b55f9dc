import { createIstanbulInstant, formatTimeOfDay, getIstanbulDate, MINUTES_PER_DAY, parseTimeOfDay } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, DateStrip, Section, Stepper } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { START_STEP_MINUTES, type RouteSchedule } from '@/lib/route-editing';

const MAX_DAYS_AHEAD = 30;

interface ScheduleFieldsProps {
  schedule: RouteSchedule;
  onChange: (schedule: RouteSchedule) => void;
}

export function ScheduleFields({ schedule, onChange }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const startMinute = parseTimeOfDay(schedule.start);

  function changeStart(stepCount: number): void {
    onChange({ ...schedule, start: formatTimeOfDay(Math.max(Math.round(stepCount), 0) * START_STEP_MINUTES) });
  }

  return (
    <>
      <Section variant="heading" title={t('routes.schedule.date')}>
        <DateStrip
          today={getIstanbulDate(now)}
          maxDaysAhead={MAX_DAYS_AHEAD}
          selectedDate={schedule.date}
          onSelect={(date) => onChange({ ...schedule, date })}
        />
      </Section>
      <Section variant="heading" title={t('routes.schedule.start')}>
        <Stepper
          label={schedule.start}
          decreaseLabel={t('routes.schedule.earlier')}
          increaseLabel={t('routes.schedule.later')}
          value={startMinute / START_STEP_MINUTES}
          min={0}
          max={MINUTES_PER_DAY / START_STEP_MINUTES - 1}
          onChange={changeStart}
        />
        {createIstanbulInstant(schedule.date, startMinute) < now && (
          <Banner tone="warning" icon="time-outline" message={t('routes.schedule.past')} />
        )}
      </Section>
    </>
  );
}
